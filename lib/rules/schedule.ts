import type { ScheduleEntry } from '@/types/schedule';

import { dayOf, daysTouched } from './clubTime';
import { everyoneOn } from './openSessions';

/** The club-local days on which an entry falls. An agreed match has only a start. */
export const daysOfEntry = (entry: ScheduleEntry, timeZone: string) =>
  entry.kind === 'invitation' ? [dayOf(entry.start, timeZone)] : daysTouched(entry, timeZone);

/** What a block does to an entry in the blocker's schedule. Null when the blocked member is not in it. */
export function fateAfterBlock(entry: ScheduleEntry, blockerId: string, blockedId: string) {
  if (entry.kind === 'booking' && everyoneOn(entry.booking).includes(blockedId))
    return entry.booking.owner.id === blockerId ? 'theyLeave' : 'bothStay';
  if (entry.kind === 'invitation' && entry.players.some(({ id }) => id === blockedId))
    return entry.organising ? 'theyLeave' : 'youLeave';
  return null;
}
