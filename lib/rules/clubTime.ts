import type { TimeRange } from '@/types/bookings';
import type { Weekday } from '@/types/clubs';

import { DAY_MS, isoClock, isoDay, isoInstant, MINUTE_MS } from './isoTime';
import { offsetsOf, whenClockShows } from './zoneOffsets';

const WEEKDAYS_FROM_SUNDAY = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** The minutes since midnight of an HH:mm time. */
export const minutesIntoDay = (clock: string) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

type Instant = string | Date | number;

const unixTime = (instant: Instant) => (typeof instant === 'string' ? Date.parse(instant) : Number(instant));

function wallTime(instant: Instant, timeZone: string) {
  const time = unixTime(instant);
  return time + offsetsOf(timeZone)(time);
}

/** The club-local day of an instant, as YYYY-MM-DD. */
export const dayOf = (instant: Instant, timeZone: string) => isoDay(wallTime(instant, timeZone));

/** What the club's clock shows at an instant, as HH:mm. */
export const clockOf = (instant: Instant, timeZone: string) => isoClock(wallTime(instant, timeZone));

export const shiftDay = (day: string, days: number) => isoDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (first: string, last: string) => (Date.parse(last) - Date.parse(first)) / DAY_MS;

export const weekdayOf = (day: string): Weekday => WEEKDAYS_FROM_SUNDAY[new Date(day).getUTCDay()] ?? 'sun';

/** When the club's clock first shows `clock` (00:00 to 24:00) on a day. */
export function instantAt(day: string, clock: string, timeZone: string) {
  const wall = Date.parse(day) + minutesIntoDay(clock) * MINUTE_MS;
  return isoInstant(whenClockShows(wall, offsetsOf(timeZone)));
}

/** Whether the clock shows this time for the second time, after it has gone back. */
export function isRepeatedTime(instant: Instant, timeZone: string) {
  const [time, offsetAt] = [unixTime(instant), offsetsOf(timeZone)];
  return whenClockShows(time + offsetAt(time), offsetAt) !== time;
}

export const dayRange = (day: string, timeZone: string): TimeRange => ({
  start: instantAt(day, '00:00', timeZone),
  end: instantAt(day, '24:00', timeZone),
});

/** The club-local days that a range touches. One that ends at midnight stays out of the next day. */
export function daysTouched({ start, end }: TimeRange, timeZone: string) {
  const first = dayOf(start, timeZone);
  const last = dayOf(Date.parse(end) - 1, timeZone);
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => shiftDay(first, index));
}

/** The same wall-clock time some days later, also across a clock change. */
export const sameTimeAfterDays = (instant: string, days: number, timeZone: string) =>
  instantAt(shiftDay(dayOf(instant, timeZone), days), clockOf(instant, timeZone), timeZone);
