import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useWithdrawInvitation } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

interface Props {
  invitationId: string;
  other: Person;
  onClose: () => void;
}

export function CallOffDialog({ invitationId, other, onClose }: Props) {
  const { t, nameOf } = useText();
  const withdraw = useWithdrawInvitation();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('social.invitations.callOffTitle', { name: nameOf(other) })}
      message={t('social.invitations.callOffMessage')}
      confirmLabel={t('social.invitations.callOff')}
      cancelLabel={t('social.invitations.keep')}
      loading={withdraw.isPending}
      problem={withdraw.error?.problem}
      onConfirm={() => withdraw.mutate({ invitationId }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
