import {
  type Booking,
  type CourtTime,
  type DatesWanted,
  type Move,
  SERIES_DATES_MAX,
} from '@/types/bookings';
import type { Problem } from '@/types/errors';

import { dayOf, daysBetween, sameTimeAfterDays, shiftDay } from './clubTime';
import { minutesAfter, minutesOf } from './ranges';

/** Regulars are invited this long before each date. */
export const REGULARS_ASKED_DAYS = 6;

/** The same court, wall-clock time and length, some weeks on. */
export function weeksLater(time: CourtTime, weeks: number, timeZone: string): CourtTime {
  const start = weeks === 0 ? time.start : sameTimeAfterDays(time.start, 7 * weeks, timeZone);
  return { courtId: time.courtId, start, end: minutesAfter(start, minutesOf(time)) };
}

/** The last day of the longest series that can start on a day. */
export const lastSeriesDay = (firstDay: string) => shiftDay(firstDay, 7 * SERIES_DATES_MAX - 1);

export function seriesProblem({ start, weeklyUntil }: DatesWanted, timeZone: string): Problem | null {
  if (!weeklyUntil) return null;
  const field = 'weeklyUntil';
  const firstDay = dayOf(start, timeZone);
  if (weeklyUntil < firstDay) return { code: 'series_ends_early', params: { field } };
  return weeklyUntil > lastSeriesDay(firstDay)
    ? { code: 'series_too_long', params: { field, max: SERIES_DATES_MAX } }
    : null;
}

/** The court and time of each date: one, or one a week. */
export function datesOf({ weeklyUntil, otherCourts = [], ...first }: DatesWanted, timeZone: string) {
  const days = weeklyUntil ? daysBetween(dayOf(first.start, timeZone), weeklyUntil) : 0;
  return Array.from({ length: Math.floor(days / 7) + 1 }, (_, week) => {
    const time = weeksLater(first, week, timeZone);
    return { ...time, ...otherCourts.find(({ start }) => start === time.start) };
  });
}

type TimeChanges = Pick<Move, 'courtId' | 'start' | 'end'>;

/** Where a date goes when the one `weeks` before it in its series is moved. What the move leaves out stays. */
export function movedAlong(
  date: CourtTime,
  weeks: number,
  { from, to }: { from: CourtTime; to: TimeChanges },
  timeZone: string,
): CourtTime {
  const start = to.start ? weeksLater({ ...from, start: to.start }, weeks, timeZone).start : date.start;
  const minutes = minutesOf(to.end ? { start: to.start ?? from.start, end: to.end } : date);
  return { courtId: to.courtId ?? date.courtId, start, end: minutesAfter(start, minutes) };
}

/** An owner who takes more or other time than an admin gave them has booked it themselves. */
export const staysByAdmin = (booking: Booking, to: CourtTime, userId: string) =>
  booking.byAdmin && (userId !== booking.owner.id || (booking.start <= to.start && to.end <= booking.end));
