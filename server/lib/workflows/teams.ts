import { teamPlayers } from '@/lib/rules/teams';
import type { Team } from '@/types/teams';

import { dropFromLineUps, withdrawTeam } from '../features/events';
import { notify } from '../features/notifications';
import { captainedTeam, deleteTeam, dropFromTeam, findTeam, successorIn, teamsOf } from '../features/teams';
import type { ClubChange, MemberChange } from '../platform/context';
import { notFound } from '../platform/refusal';

/** Its entries in past events stay, under their players' names. */
async function endTeam(change: ClubChange, team: Team, actorId: string) {
  await withdrawTeam(change, team.id, actorId);
  await deleteTeam(change, team.id);
}

/** The last one out ends the team. */
async function takeOutOfTeam(change: ClubChange, team: Team, userId: string) {
  if (!successorIn(team, userId)) return endTeam(change, team, userId);
  await dropFromTeam(change, team, userId);
  await dropFromLineUps(change, team.id, userId);
}

export async function removeFromTeam(
  change: MemberChange,
  { teamId, userId }: { teamId: string; userId: string },
) {
  const team = await (userId === change.userId ? findTeam : captainedTeam)(change, teamId);
  const member = team.members.find(({ user }) => user.id === userId);
  if (!member) throw notFound();
  if (member.status === 'accepted')
    await notify(change, [userId], 'team.removed', { teamId, actorId: change.userId });
  await takeOutOfTeam(change, team, userId);
  return {};
}

export async function disbandTeam(change: MemberChange, { teamId }: { teamId: string }) {
  const team = await captainedTeam(change, teamId);
  await endTeam(change, team, change.userId);
  const playerIds = teamPlayers(team).map(({ id }) => id);
  await notify(change, playerIds, 'team.removed', { teamId, actorId: change.userId });
  return {};
}

/** For a member who leaves the club. */
export async function leaveTeams(change: ClubChange, userId: string) {
  for (const team of await teamsOf(change, userId)) await takeOutOfTeam(change, team, userId);
}
