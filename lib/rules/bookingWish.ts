import type { CourtTime, TimeRange } from '@/types/bookings';
import type { ScheduleEntry } from '@/types/schedule';

import { dayOf, daysBetween, sameTimeAfterDays } from './clubTime';
import { hasPassed, minutesOf, overlaps } from './ranges';

/** A court and a start that a member has picked, with a length if they already chose one. */
export interface Wish {
  courtId: string;
  courtName: string;
  start: string;
  minutes?: number;
}

/** What a tap on the grid is for: an agreed match that needs a court, a member to invite next, or a move. */
export interface BookingPurpose {
  agreedMatchId?: string;
  inviteUserId?: string;
  moveId?: string;
}

/** The purpose among a link's parameters. */
export const purposeIn = ({ agreedMatchId, inviteUserId, moveId }: BookingPurpose): BookingPurpose => ({
  agreedMatchId,
  inviteUserId,
  moveId,
});

export const NO_PURPOSE = purposeIn({});

export const wishFor = (time: CourtTime & { courtName: string }): Wish => ({
  courtId: time.courtId,
  courtName: time.courtName,
  start: time.start,
  minutes: minutesOf(time),
});

/** Of the lengths on offer, shortest first, the longest that does not exceed the member's last, or else the shortest. */
export const proposedLength = (durations: number[], lastMinutes: number) =>
  durations.findLast((minutes) => minutes <= lastMinutes) ?? durations[0];

/** The first entry of a schedule that falls in a time, other than the booking or match that the time is for. */
export const clashOf = (schedule: ScheduleEntry[], time: TimeRange, aboutId?: string) =>
  schedule
    .filter((entry) => (entry.kind === 'invitation' ? entry.agreedMatchId : entry.id) !== aboutId)
    .find((entry) => overlaps(entry, time) || entry.start === time.start);

/** The same weekday and wall-clock time a week on, or for an older booking, the first such time still to come. */
export function nextWeeklyStart(start: string, now: Date, timeZone: string) {
  const weeksAgo = Math.floor(daysBetween(dayOf(start, timeZone), dayOf(now, timeZone)) / 7);
  const next = sameTimeAfterDays(start, 7 * Math.max(1, weeksAgo), timeZone);
  return hasPassed(next, now) ? sameTimeAfterDays(start, 7 * (weeksAgo + 1), timeZone) : next;
}
