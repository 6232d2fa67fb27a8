import { useLocalSearchParams } from 'expo-router';

import { MatchHistory } from '@/components/matches/MatchHistory';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/i18n';

export default function MatchHistoryScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('matches.history.title')} scroll={false} backTo={`/member/${id}`}>
      <MatchHistory userId={id} />
    </Screen>
  );
}
