import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { FormError } from '@/components/ui/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRemind, useRemoveEntry } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import type { RosterEntry } from '@/types/roster';

export function EntrySheet({ entry, onClose }: { entry: RosterEntry; onClose: () => void }) {
  const { t } = useText();
  const { date } = useClubTime();
  const online = useOnline();
  const remind = useRemind();
  const removal = useRemoveEntry();
  const { id: entryId, name, email, joined, mail, expiresAt } = entry;

  function finish(message: string) {
    toast(message);
    onClose();
  }

  return (
    <Sheet visible title={name} typedTitle onClose={onClose}>
      <FactRow icon="mail-outline" text={email} />
      {!joined && (
        <FactRow icon="hourglass-outline" text={t('admin.roster.lasts', { day: date(expiresAt) })} />
      )}
      <FormError problem={remind.error?.problem} />
      {!joined && (mail === 'none' || mail === 'sent') && (
        <Button
          label={t(mail === 'none' ? 'admin.roster.invite' : 'admin.roster.remind')}
          disabled={!online}
          loading={remind.isPending}
          onPress={() =>
            remind.mutate({ entryId }, { onSuccess: () => finish(t('admin.roster.reminded', { count: 1 })) })
          }
        />
      )}
      <ConfirmButton
        label={t('admin.roster.remove')}
        title={t('admin.roster.removeQuestion', { name })}
        message={t('admin.roster.removeWarning')}
        confirmLabel={t('common.remove')}
        onConfirm={() =>
          removal.mutateAsync({ entryId }).then(() => finish(t('admin.roster.removed', { name })))
        }
      />
    </Sheet>
  );
}
