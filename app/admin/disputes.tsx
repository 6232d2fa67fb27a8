import { DisputeQueue } from '@/components/matches/DisputeQueue';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function DisputesScreen() {
  const { t } = useText();
  return (
    <Screen title={t('matches.disputes.title')} scroll={false} backTo="/admin">
      <DisputeQueue />
    </Screen>
  );
}
