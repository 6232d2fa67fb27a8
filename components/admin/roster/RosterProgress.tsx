import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useRemind } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import type { ReplyOf } from '@/types/endpoint';
import type { rosterEndpoints } from '@/types/endpoints/roster';
import { ROSTER } from '@/types/roster';

import { Meter } from '../Meter';

export function RosterProgress({
  joined,
  waiting,
  queued,
  remindable,
}: ReplyOf<typeof rosterEndpoints.progress>) {
  const { t } = useText();
  const remind = useRemind();
  const total = joined + waiting;
  async function remindAll() {
    const { reminded } = await remind.mutateAsync({});
    toast(t('admin.roster.reminded', { count: reminded }));
  }

  return (
    <Card>
      <Text variant="strong">{t('admin.roster.progress', { joined, total })}</Text>
      <Meter share={joined / total} />
      {queued > 0 && (
        <FactRow
          icon="paper-plane-outline"
          text={`${t('admin.roster.queued', { count: queued })}. ${t('admin.roster.dailyCap', { max: ROSTER.mailsPerDay })}`}
        />
      )}
      {remindable > 0 && queued === 0 && (
        <ConfirmButton
          compact
          variant="outline"
          danger={false}
          label={t('admin.roster.remindAll', { count: remindable })}
          title={t('admin.roster.remindQuestion')}
          message={t('admin.roster.remindWarning')}
          confirmLabel={t('admin.roster.send')}
          onConfirm={remindAll}
        />
      )}
    </Card>
  );
}
