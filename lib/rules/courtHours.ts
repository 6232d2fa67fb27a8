import type { TimeRange } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import type { Court, Period } from '@/types/courts';
import type { Problem } from '@/types/errors';

import { dayOf, instantAt, weekdayOf } from './clubTime';
import { overlaps, uncoveredParts } from './ranges';
import { liesWithin, openRange, type SlotSettings } from './slots';

type CourtHours = Pick<Court, 'active' | 'hours'>;

function periodHolds({ from, to }: Period, day: string) {
  const monthDay = day.slice(5);
  return from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to;
}

function openWithin(clubOpen: TimeRange | null, club: SlotSettings, court: CourtHours, day: string) {
  if (!clubOpen || !court.active) return [];
  if (court.hours.length === 0) return [clubOpen];
  const ownHours = court.hours
    .filter((period) => periodHolds(period, day))
    .flatMap(({ openingHours }) => openRange({ timeZone: club.timeZone, openingHours }, day) ?? []);
  const closed = uncoveredParts(clubOpen, ownHours);
  return uncoveredParts(clubOpen, closed);
}

/** When a court is open on a day: inside the club's hours, and inside any of its periods if it has some. */
export const openRangesOf = (club: SlotSettings, court: CourtHours, day: string): TimeRange[] =>
  openWithin(openRange(club, day), club, court, day);

export function courtsOnDay(club: SlotSettings, courts: Court[], day: string) {
  const clubOpen = openRange(club, day);
  // A field added after a spread makes V8 slow on all that reads the object.
  return courts.map((court) => ({ open: openWithin(clubOpen, club, court, day), ...court }));
}

/** Why a court cannot be booked at a time that the club's own hours allow. */
export function courtProblem(club: SlotSettings, court: CourtHours, range: TimeRange): Problem | null {
  if (!court.active) return { code: 'court_inactive' };
  const open = openRangesOf(club, court, dayOf(range.start, club.timeZone));
  return liesWithin(range, open) ? null : { code: 'court_closed' };
}

export function touchesPeak({ peak, timeZone }: Pick<Club, 'peak' | 'timeZone'>, range: TimeRange) {
  if (!peak) return false;
  const day = dayOf(range.start, timeZone);
  return (
    peak.days.includes(weekdayOf(day)) &&
    overlaps(range, { start: instantAt(day, peak.from, timeZone), end: instantAt(day, peak.to, timeZone) })
  );
}
