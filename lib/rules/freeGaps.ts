import type { CourtTime, TimeRange } from '@/types/bookings';
import type { Availability, Court, FreeCourt } from '@/types/courts';

import { allowedDurations, type BookingSettings } from './booking';
import { hasPassed, minutesAfter, overlaps } from './ranges';

type Day = Pick<Availability, 'date' | 'slots' | 'courts'> & { bookings: CourtTime[]; blocks: CourtTime[] };

function isFree(day: Day, court: Court, range: TimeRange, now: Date) {
  const inTheWay = (taken: CourtTime) => taken.courtId === court.id && overlaps(taken, range);
  return (
    court.active &&
    !hasPassed(range.start, now) &&
    day.slots.some(({ start }) => start === range.start) &&
    day.slots.some(({ end }) => end === range.end) &&
    !day.bookings.some(inTheWay) &&
    !day.blocks.some(inTheWay)
  );
}

const lasting = (start: string, minutes: number) => ({ start, end: minutesAfter(start, minutes) });

/** The lengths, in minutes, that can be booked on a court from a slot's start. */
export function durationsThatFit(club: BookingSettings, day: Day, courtId: string, start: string, now: Date) {
  const court = day.courts.find(({ id }) => id === courtId);
  return allowedDurations(club).filter(
    (minutes) => court && isFree(day, court, lasting(start, minutes), now),
  );
}

/** Every court and start on a day where a booking of that length fits, soonest first. */
export const freeGaps = (day: Day, minutes: number, now: Date): FreeCourt[] =>
  day.slots.flatMap(({ start }) => {
    const range = lasting(start, minutes);
    return day.courts
      .filter((court) => isFree(day, court, range, now))
      .map(({ id, name }) => ({ ...range, courtId: id, courtName: name, date: day.date }));
  });

/** The same gaps, nearest to a wanted start first, and on the wanted court before the others. */
export function nearestGaps(day: Day, wanted: Omit<CourtTime, 'end'>, minutes: number, now: Date) {
  const distance = (gap: FreeCourt) =>
    Math.abs(Date.parse(gap.start) - Date.parse(wanted.start)) + (gap.courtId === wanted.courtId ? 0 : 1);
  return freeGaps(day, minutes, now).sort((one, other) => distance(one) - distance(other));
}
