import { router } from 'expo-router';

import { FactRow } from '@/components/ui/FactRow';
import { useTeamInvites } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import { teamPlayers } from '@/lib/rules/teams';

import { TeamCard } from './TeamCard';
import { TeamInviteAnswer } from './TeamInviteAnswer';

/** A card for each team invitation that waits for the member's answer. */
export function TeamInvites() {
  const { t, nameOf } = useText();
  return useTeamInvites().items.map((team) => {
    const captain = teamPlayers(team).find(({ id }) => id === team.captainId);
    return (
      <TeamCard
        key={team.id}
        team={team}
        highlight="partner"
        onPress={() => router.push(`/team/${team.id}`)}
        actions={<TeamInviteAnswer team={team} />}
      >
        {captain && <FactRow icon="mail-outline" text={t('teams.invitedBy', { name: nameOf(captain) })} />}
      </TeamCard>
    );
  });
}
