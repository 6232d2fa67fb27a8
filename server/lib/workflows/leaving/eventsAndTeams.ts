import { comingEntriesOf, withdrawEntry } from '../../features/events';
import { dropFromTeam, teamsOfClub } from '../../features/teams';
import type { ClubChange } from '../../platform/context';

/** Takes a departing member out of their teams, team invitations and coming events. */
export async function releaseEventsAndTeams(change: ClubChange, userId: string) {
  const theirTeamIds = change.db.selectFrom('teamMembers').select('teamId').where('userId', '=', userId);
  for (const team of await teamsOfClub(change).where('teams.id', 'in', theirTeamIds).execute()) {
    await dropFromTeam(change, team, userId);
  }
  for (const entry of await comingEntriesOf(change, userId).execute()) await withdrawEntry(change, entry);
}
