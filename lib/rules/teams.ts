import type { Problem } from '@/types/errors';
import type { Team } from '@/types/teams';

/** The captain and those who accepted, longest-standing first. */
export const teamPlayers = (team: Team) =>
  team.members.filter(({ status }) => status === 'accepted').map(({ user }) => user);

/** Why this member cannot enter this team in an event for teams of `size`. */
export function teamEntryProblem(team: Team, userId: string, size: number | null): Problem | null {
  if (size === null) return { code: 'individual_event' };
  if (team.captainId !== userId) return { code: 'captain_only' };
  const count = teamPlayers(team).length;
  return count === size ? null : { code: 'wrong_team_size', params: { size, count } };
}

/** The players and those yet to answer, who count towards the team's limit. */
export const teamPlacesTaken = (team: Team) =>
  team.members.filter(({ status }) => status !== 'declined').map(({ user }) => user);
