import { router } from 'expo-router';

import { TeamCard } from '@/components/teams/TeamCard';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/lib/hooks/useMe';
import { useMyTeams } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import { teamEntryProblem } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

interface Props {
  size: number | null;
  onChoose: (teamId: string) => void;
  onClose: () => void;
}

export function TeamChoiceSheet({ size, onChoose, onClose }: Props) {
  const { t, explain } = useText();
  const { user } = useMe();
  const query = useMyTeams();
  const problemOf = (team: Team) => teamEntryProblem(team, user.id, size);

  function openTeams() {
    onClose();
    router.push('/teams');
  }

  return (
    <Sheet visible title={t('events.chooseTeam')} onClose={onClose}>
      <QueryView query={query}>
        {(teams) => (
          <>
            {teams.every(problemOf) && (
              <Notice
                tone="accent"
                message={t('events.noTeamFits', { size })}
                action={{ label: t('teams.title'), onPress: openTeams }}
              />
            )}
            {teams.map((team) => {
              const problem = problemOf(team);
              return (
                <TeamCard key={team.id} team={team} onPress={problem ? undefined : () => onChoose(team.id)}>
                  {problem && <FactRow icon="close-circle-outline" tone="danger" text={explain(problem)} />}
                </TeamCard>
              );
            })}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
