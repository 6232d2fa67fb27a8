import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useMe } from '@/lib/hooks/useMe';
import { useInviteToTeam } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import { teamPlacesTaken, teamPlayers } from '@/lib/rules/teams';
import type { Person } from '@/types/people';
import type { Team } from '@/types/teams';

import { InviteToTeamButton } from './InviteToTeamButton';
import { RenameTeamSheet } from './RenameTeamSheet';
import { TeamExits } from './TeamExits';
import { TeamInviteAnswer } from './TeamInviteAnswer';
import { TeamRoster } from './TeamRoster';

export function TeamDetails({ team }: { team: Team }) {
  const { t } = useText();
  const { user } = useMe();
  const invite = useInviteToTeam();
  const [renaming, setRenaming] = useState(false);
  const isIn = teamPlayers(team).some(({ id }) => id === user.id);
  const isCaptain = user.id === team.captainId;
  const mateIds = teamPlayers(team).flatMap(({ id }) => (id === user.id ? [] : id));

  const sendInvites = (people: Person[]) =>
    invite.mutate(
      { teamId: team.id, memberIds: people.map(({ id }) => id) },
      { onSuccess: () => toast(t('teams.inviteSent')), onError: (error) => toastProblem(error.problem) },
    );

  return (
    <>
      <Row spread>
        <Text variant="display" typed role="heading">
          {team.name}
        </Text>
        {isCaptain && (
          <IconButton
            icon="create-outline"
            tone="accent"
            label={t('teams.rename')}
            onPress={() => setRenaming(true)}
          />
        )}
      </Row>
      <TeamRoster team={team} />
      {isIn && mateIds.length > 0 && (
        <Button
          icon="flash"
          label={t('teams.play')}
          onPress={() => router.push({ pathname: '/invite', params: { userId: mateIds.join() } })}
        />
      )}
      {isCaptain && (
        <InviteToTeamButton onBoard={teamPlacesTaken(team)} loading={invite.isPending} onPick={sendInvites} />
      )}
      {isIn ? (
        <TeamExits team={team} />
      ) : (
        <TeamInviteAnswer team={team} onDeclined={() => goBack('/teams')} />
      )}
      {renaming && <RenameTeamSheet team={team} onClose={() => setRenaming(false)} />}
    </>
  );
}
