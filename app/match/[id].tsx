import { useLocalSearchParams } from 'expo-router';

import { MatchDetail } from '@/components/matches/MatchDetail';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMatchResult } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';

export default function MatchScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMatchResult(id);
  return (
    <Screen title={t('matches.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(match) => <MatchDetail match={match} />}</QueryView>
    </Screen>
  );
}
