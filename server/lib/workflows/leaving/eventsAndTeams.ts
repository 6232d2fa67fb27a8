import { comingEntriesOf, withdrawEntry } from '../../features/events';
import type { ClubChange } from '../../platform/context';
import { leaveTeams } from '../teams';

export async function releaseEventsAndTeams(change: ClubChange, userId: string) {
  await leaveTeams(change, userId);
  for (const entry of await comingEntriesOf(change, userId).execute()) await withdrawEntry(change, entry);
}
