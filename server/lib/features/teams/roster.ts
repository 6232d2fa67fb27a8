import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

import type { ClubChange } from '../../platform/context';
import { markAnswered, notify } from '../notifications';

export async function deleteTeam(change: ClubChange, teamId: string) {
  await change.db.deleteFrom('teams').where('id', '=', teamId).execute();
  await markAnswered(change, 'team.invited', { teamId });
}

/** Who leads the team once this member is out of it. With nobody, the team ends. */
export const successorIn = (team: Team, userId: string) => teamPlayers(team).find(({ id }) => id !== userId);

/** Ends someone's place in a team, or their invitation. A captain hands over. */
export async function dropFromTeam(change: ClubChange, team: Team, userId: string) {
  const { db } = change;
  await db.deleteFrom('teamMembers').where('teamId', '=', team.id).where('userId', '=', userId).execute();
  await markAnswered(change, 'team.invited', { teamId: team.id }, [userId]);
  const successor = successorIn(team, userId);
  if (team.captainId !== userId || !successor) return;
  await db.updateTable('teams').set({ captainId: successor.id }).where('id', '=', team.id).execute();
  await notify(change, [successor.id], 'team.captained', { teamId: team.id });
}

/** Ends the open invitations that either of two members has to a team that the other captains. */
export async function withdrawTeamInvitesBetween(change: ClubChange, oneId: string, otherId: string) {
  const pair = [oneId, otherId];
  const theirTeams = change.db
    .selectFrom('teams')
    .select('id')
    .where('clubId', '=', change.club.id)
    .where('captainId', 'in', pair);
  const withdrawn = await change.db
    .deleteFrom('teamMembers')
    .where('status', '=', 'pending')
    .where('userId', 'in', pair)
    .where('teamId', 'in', theirTeams)
    .returning('teamId')
    .execute();
  await markAnswered(change, 'team.invited', withdrawn, pair);
}
