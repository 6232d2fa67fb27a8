import type { TimeRange } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import type { Slot } from '@/types/courts';

import { clockOf, dayRange, instantAt, isRepeatedTime, weekdayOf } from './clubTime';
import { minutesAfter, minutesOf, overlaps } from './ranges';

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

function slotOver({ start, end }: TimeRange, timeZone: string): Slot {
  return { start, end, label: clockOf(start, timeZone), repeated: isRepeatedTime(start, timeZone) };
}

const steps = (first: string, count: number, minutes: number): TimeRange[] =>
  Array.from({ length: count }, (_, index) => ({
    start: minutesAfter(first, index * minutes),
    end: minutesAfter(first, (index + 1) * minutes),
  }));

/** The slots of a day. They step from opening in elapsed minutes, and a last part slot is dropped. */
export function slotsOfDay(club: SlotSettings, day: string): Slot[] {
  const open = openRange(club, day);
  if (!open) return [];
  const count = Math.floor(minutesOf(open) / club.slotMinutes);
  return steps(open.start, count, club.slotMinutes).map((range) => slotOver(range, club.timeZone));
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
  return steps(minutesAfter(anchor, -rowsBefore * slotMinutes), rowsBefore + rowsAfter, slotMinutes)
    .map(({ start, end }) => ({
      start: start < whole.start ? whole.start : start,
      end: end > whole.end ? whole.end : end,
    }))
    .filter((row) => !slots.some((slot) => slot.start === row.start))
    .filter((row) => bookings.some((booking) => overlaps(booking, row)))
    .map((row) => slotOver(row, timeZone));
}
