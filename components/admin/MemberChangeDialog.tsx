import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { toast } from '@/components/ui/Toast';
import { useChangeMember } from '@/lib/hooks/useAdmin';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

const CHANGES = {
  reject: { status: 'rejected' },
  remove: { status: 'left' },
  promote: { role: 'admin' },
  demote: { role: 'member' },
} as const;
export type MemberChange = keyof typeof CHANGES;

interface Props {
  person: Person;
  change: MemberChange;
  onDone: () => void;
  onClose: () => void;
}

export function MemberChangeDialog({ person, change, onDone, onClose }: Props) {
  const { t } = useText();
  const update = useChangeMember();
  const name = person.displayName;

  function onSuccess() {
    toast(t(`admin.members.${change}.done`, { name }));
    onDone();
  }

  return (
    <ConfirmDialog
      visible
      danger={change !== 'promote'}
      title={t(`admin.members.${change}.title`, { name })}
      message={t(`admin.members.${change}.message`)}
      confirmLabel={t(`admin.members.${change}.action`)}
      loading={update.isPending}
      problem={update.error?.problem}
      onConfirm={() => update.mutate({ userId: person.id, ...CHANGES[change] }, { onSuccess })}
      onClose={onClose}
    />
  );
}
