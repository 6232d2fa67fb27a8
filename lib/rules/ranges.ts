import type { CourtTime, TimeRange } from '@/types/bookings';

import { isoInstant, MINUTE_MS } from './isoTime';

export { MINUTE_MS };

export const overlaps = (one: TimeRange, other: TimeRange) => one.start < other.end && other.start < one.end;

export const collides = (one: CourtTime, other: CourtTime) =>
  one.courtId === other.courtId && overlaps(one, other);

export const isSameCourtTime = (one: CourtTime, other: CourtTime) =>
  one.courtId === other.courtId && one.start === other.start && one.end === other.end;

export const minutesOf = ({ start, end }: TimeRange) => (Date.parse(end) - Date.parse(start)) / MINUTE_MS;

export const minutesAfter = (instant: string, minutes: number) =>
  isoInstant(Date.parse(instant) + minutes * MINUTE_MS);

export const hasPassed = (instant: string, now: Date) => Date.parse(instant) <= now.getTime();

export const byStart = (one: TimeRange, other: TimeRange) =>
  Number(one.start > other.start) - Number(one.start < other.start);

/** The parts of a range that none of the others covers, in order. */
export function uncoveredParts(range: TimeRange, others: TimeRange[]): TimeRange[] {
  const parts: TimeRange[] = [];
  let start = range.start;
  for (const other of others.filter((candidate) => overlaps(candidate, range)).sort(byStart)) {
    if (other.start > start) parts.push({ start, end: other.start });
    if (other.end > start) start = other.end;
  }
  return start < range.end ? [...parts, { start, end: range.end }] : parts;
}
