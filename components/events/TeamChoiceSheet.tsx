import { type Href, router } from 'expo-router';

import { TeamCard } from '@/components/teams/TeamCard';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useMe } from '@/lib/hooks/useMe';
import { useMyTeams } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import { teamEntryProblem } from '@/lib/rules/teams';
import type { EventSummary } from '@/types/events';
import type { Team } from '@/types/teams';

interface Props {
  event: EventSummary;
  onChoose: (teamId: string) => void;
  onClose: () => void;
}

export function TeamChoiceSheet({ event: { id: eventId, teamSize: size }, onChoose, onClose }: Props) {
  const { t, explain } = useText();
  const { user } = useMe();
  const query = useMyTeams();
  const problemOf = (team: Team) => teamEntryProblem(team, user.id, size);

  function leaveFor(href: Href) {
    onClose();
    router.push(href);
  }

  const newTeam = (
    <Button
      variant="outline"
      icon="add"
      label={t('teams.create')}
      onPress={() => leaveFor({ pathname: '/team/new', params: { eventId } })}
    />
  );

  return (
    <Sheet visible title={t('events.chooseTeam')} onClose={onClose} footer={newTeam}>
      <QueryView query={query}>
        {(teams) => (
          <>
            {teams.every(problemOf) && <Notice message={t('events.noTeamFits', { size })} />}
            {teams.map((team) => {
              const problem = problemOf(team);
              return (
                <TeamCard
                  key={team.id}
                  team={team}
                  highlight={problem ? undefined : 'accent'}
                  onPress={() => (problem ? leaveFor(`/team/${team.id}`) : onChoose(team.id))}
                >
                  {problem ? (
                    <FactRow icon="close-circle-outline" tone="danger" text={explain(problem)} />
                  ) : (
                    <FactRow icon="checkmark-circle-outline" tone="success" text={t('events.enterTeam')} />
                  )}
                </TeamCard>
              );
            })}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
