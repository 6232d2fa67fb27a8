import { useLocalSearchParams } from 'expo-router';

import { TeamDetails } from '@/components/teams/TeamDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useClubTeam } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';

export default function TeamPage() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClubTeam(id);
  return (
    <Screen title={t('teams.team')} backTo="/teams" onRefresh={query.refetch}>
      <QueryView query={query}>{(team) => <TeamDetails team={team} />}</QueryView>
    </Screen>
  );
}
