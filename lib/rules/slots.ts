import type { TimeRange } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import type { Slot } from '@/types/courts';

import { clockOf, dayRange, instantAt, isRepeatedTime, weekdayOf } from './clubTime';
import { isoInstant, MINUTE_MS } from './isoTime';
import { minutesOf, overlaps } from './ranges';

export type SlotSettings = Pick<Club, 'timeZone' | 'openingHours' | 'slotMinutes'>;

export const liesWithin = (range: TimeRange, open: TimeRange[]) =>
  open.some(({ start, end }) => start <= range.start && range.end <= end);

/** From opening to closing on a day, or null when the club is closed. */
export function openRange(
  { timeZone, openingHours }: Omit<SlotSettings, 'slotMinutes'>,
  day: string,
): TimeRange | null {
  const hours = openingHours[weekdayOf(day)];
  if (!hours) return null;
  const close = instantAt(day, hours[1], timeZone);
  // A closing time that the clocks skip just before midnight would land in the next day.
  const midnight = instantAt(day, '24:00', timeZone);
  return { start: instantAt(day, hours[0], timeZone), end: close < midnight ? close : midnight };
}

const slotOver = (start: number, end: number, timeZone: string): Slot => ({
  start: isoInstant(start),
  end: isoInstant(end),
  label: clockOf(start, timeZone),
  repeated: isRepeatedTime(start, timeZone),
});

const startsFrom = (first: number, count: number, length: number) =>
  Array.from({ length: count }, (_, index) => first + index * length);

/** The slots of a day. They step from opening in elapsed minutes, and a last part slot is dropped. */
export function slotsOfDay(club: SlotSettings, day: string): Slot[] {
  const open = openRange(club, day);
  if (!open) return [];
  const count = Math.floor(minutesOf(open) / club.slotMinutes);
  const length = club.slotMinutes * MINUTE_MS;
  return startsFrom(Date.parse(open.start), count, length).map((start) =>
    slotOver(start, start + length, club.timeZone),
  );
}

/** The rows, in step with the day's slots, that a grid needs to show bookings outside those slots. */
export function closedSlotsUnder(
  bookings: TimeRange[],
  slots: Slot[],
  club: SlotSettings,
  day: string,
): Slot[] {
  const { slotMinutes, timeZone } = club;
  const open = { start: slots[0]?.start ?? '', end: slots.at(-1)?.end ?? '' };
  if (bookings.every((booking) => liesWithin(booking, [open]))) return [];
  const whole = dayRange(day, timeZone);
  const anchor = slots[0]?.start ?? whole.start;
  const rowsBefore = Math.ceil(minutesOf({ start: whole.start, end: anchor }) / slotMinutes);
  const rowsAfter = Math.ceil(minutesOf({ start: anchor, end: whole.end }) / slotMinutes);
  const [dayStart, dayEnd, length] = [
    Date.parse(whole.start),
    Date.parse(whole.end),
    slotMinutes * MINUTE_MS,
  ];
  return startsFrom(Date.parse(anchor) - rowsBefore * length, rowsBefore + rowsAfter, length)
    .map((start) => slotOver(Math.max(start, dayStart), Math.min(start + length, dayEnd), timeZone))
    .filter((row) => !slots.some((slot) => slot.start === row.start))
    .filter((row) => bookings.some((booking) => overlaps(booking, row)));
}
