import type { CourtTime } from '@/types/bookings';
import type { Availability, CourtOnDay, FreeCourt } from '@/types/courts';

import { allowedDurations, type BookingSettings } from './booking';
import { byStart, hasPassed, minutesOf, overlaps } from './ranges';
import { liesWithin } from './slots';

type Day = Pick<Availability, 'date' | 'slots' | 'courts'> & { bookings: CourtTime[]; blocks: CourtTime[] };

/** The times on one court where a booking of that length fits. */
function gapsOn(court: CourtOnDay, day: Day, minutes: number, now: Date): FreeCourt[] {
  const taken = [...day.bookings, ...day.blocks].filter(({ courtId }) => courtId === court.id);
  return day.slots
    .flatMap((first, index) => {
      const last = day.slots[index + minutes / minutesOf(first) - 1];
      return last ? [{ start: first.start, end: last.end }] : [];
    })
    .filter((range) => !hasPassed(range.start, now) && liesWithin(range, court.open))
    .filter((range) => !taken.some((other) => overlaps(other, range)))
    .map((range) => ({ ...range, courtId: court.id, courtName: court.name, date: day.date }));
}

/** The lengths, in minutes, that can be booked on a court from a slot's start. */
export function durationsThatFit(club: BookingSettings, day: Day, courtId: string, start: string, now: Date) {
  const court = day.courts.find(({ id }) => id === courtId);
  return allowedDurations(club).filter(
    (minutes) => court && gapsOn(court, day, minutes, now).some((gap) => gap.start === start),
  );
}

/** Every court and start on a day where a booking of that length fits, soonest first. */
export const freeGaps = (day: Day, minutes: number, now: Date) =>
  day.courts.flatMap((court) => gapsOn(court, day, minutes, now)).sort(byStart);

/** The same gaps, nearest to a wanted start first, and on the wanted court before the others. */
export function nearestGaps(day: Day, wanted: Omit<CourtTime, 'end'>, minutes: number, now: Date) {
  const distance = (gap: FreeCourt) =>
    Math.abs(Date.parse(gap.start) - Date.parse(wanted.start)) + (gap.courtId === wanted.courtId ? 0 : 1);
  return freeGaps(day, minutes, now).sort((one, other) => distance(one) - distance(other));
}
