import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

import type { ClubChange } from '../../platform/context';
import { announce } from '../../platform/transactions';
import { comingEntries, dropFromLineUps, withdrawEntry } from '../events';
import { notify } from '../notifications';

export const announceTeam = (change: ClubChange, team: Team) =>
  announce(
    change,
    ['teams'],
    team.members.map(({ user }) => user.id),
  );

/** Its entries in past events stay, under their players' names. */
export async function deleteTeam(change: ClubChange, team: Team, actorId?: string) {
  for (const entry of await comingEntries(change).where('teamId', '=', team.id).execute()) {
    await withdrawEntry(change, entry, actorId);
  }
  await change.db.deleteFrom('teams').where('id', '=', team.id).execute();
  announceTeam(change, team);
}

/** Ends someone's place in a team, or their invitation. A captain hands over; the last one out deletes it. */
export async function dropFromTeam(change: ClubChange, team: Team, userId: string) {
  const { db } = change;
  const successor = teamPlayers(team).find(({ id }) => id !== userId);
  if (!successor) return deleteTeam(change, team, userId);

  await db.deleteFrom('teamMembers').where('teamId', '=', team.id).where('userId', '=', userId).execute();
  if (team.captainId === userId) {
    await db.updateTable('teams').set({ captainId: successor.id }).where('id', '=', team.id).execute();
    await notify(change, [successor.id], 'team.captained', { teamId: team.id });
  }
  await dropFromLineUps(change, team.id, userId);
  announceTeam(change, team);
}

/** Ends the open invitations that either of two members has to a team that the other captains. */
export async function withdrawTeamInvitesBetween(change: ClubChange, oneId: string, otherId: string) {
  const pair = [oneId, otherId];
  const theirTeams = change.db
    .selectFrom('teams')
    .select('id')
    .where('clubId', '=', change.club.id)
    .where('captainId', 'in', pair);
  await change.db
    .deleteFrom('teamMembers')
    .where('status', '=', 'pending')
    .where('userId', 'in', pair)
    .where('teamId', 'in', theirTeams)
    .execute();
  announce(change, ['teams'], pair);
}
