import { durationProblem, lastBookableDay } from '@/lib/rules/booking';
import { dayOf, dayRange, shiftDay } from '@/lib/rules/clubTime';
import { courtsOnDay } from '@/lib/rules/courtHours';
import { freeGaps } from '@/lib/rules/freeGaps';
import { byStart } from '@/lib/rules/ranges';
import { closedSlotsUnder, slotsOfDay } from '@/lib/rules/slots';
import type { Booking, TimeRange } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import { FORMER_MEMBER } from '@/types/constants';
import type { Availability, Court, FreeCourt } from '@/types/courts';
import type { ParsedInputOf } from '@/types/endpoint';
import type { courtEndpoints } from '@/types/endpoints/courts';
import type { Person } from '@/types/people';

import { findClub } from '../../platform/access/clubRows';
import type { ClubReading } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { peopleAmong } from '../../platform/people';
import { notFound, Refusal } from '../../platform/refusal';
import { bookingIn, dayRowsOf } from '../booking';
import { blocksDuring, courtsOf } from '../courts';

const DAYS_SEARCHED = 14;

/** What all the days of a club's grid have in common. */
export interface Grounds {
  club: Club;
  courts: Court[];
  /** By id, those whom a day has named so far. */
  people: Map<string, Person>;
}

export async function groundsOf(db: Db, clubId: string): Promise<Grounds> {
  const [club, courts] = await Promise.all([findClub(db, clubId), courtsOf(db, clubId)]);
  if (!club) throw notFound();
  return { club, courts, people: new Map() };
}

async function bookingsDuring(db: Db, { club, courts, people }: Grounds, day: TimeRange) {
  const rows = await dayRowsOf({ db, club }, day);
  const unknown = new Set<string>();
  const note = (id: string) => people.has(id) || unknown.add(id);
  for (const [, ownerId, playerIds] of rows) [ownerId, ...playerIds].forEach(note);
  for (const person of await peopleAmong(db, [...unknown])) people.set(person.id, person);

  const personWith = (id: string) => people.get(id) ?? { id, displayName: FORMER_MEMBER, photoUrl: null };
  const onCourts = new Map(courts.map(({ id, name }) => [id, { name, bookings: new Array<Booking>() }]));
  for (const row of rows) {
    const [courtId] = row;
    const court = onCourts.get(courtId);
    court?.bookings.push(bookingIn(row, court.name, personWith));
  }
  return [...onCourts.values()].flatMap(({ bookings }) => bookings).sort(byStart);
}

/** One day of the grid. */
export async function availabilityOf(db: Db, grounds: Grounds, date: string): Promise<Availability> {
  const { club, courts } = grounds;
  const day = dayRange(date, club.timeZone);
  const [bookings, blocks] = await Promise.all([
    bookingsDuring(db, grounds, day),
    blocksDuring({ db, club }, day),
  ]);
  const slots = slotsOfDay(club, date);
  return {
    date,
    timeZone: club.timeZone,
    slots,
    closedSlots: closedSlotsUnder(bookings, slots, club, date),
    courts: courtsOnDay(club, courts, date).filter(
      ({ id, active }) => active || bookings.some(({ courtId }) => courtId === id),
    ),
    bookings,
    blocks,
  };
}

export async function nextFreeCourts(
  { club, now, nowIso }: ClubReading,
  { minutes, from = nowIso, limit }: ParsedInputOf<typeof courtEndpoints.nextFree>,
  loadDay: (date: string) => Promise<Availability>,
) {
  const problem = durationProblem(club, minutes);
  if (problem) throw new Refusal(problem);
  const firstDay = dayOf(from > nowIso ? from : nowIso, club.timeZone);
  const days = Array.from({ length: DAYS_SEARCHED }, (_, index) => shiftDay(firstDay, index));

  const found = new Map<string, FreeCourt>();
  for (const date of days.filter((day) => day <= lastBookableDay(club, now))) {
    for (const gap of freeGaps(await loadDay(date), minutes, now)) {
      if (gap.start >= from && !found.has(gap.start)) found.set(gap.start, gap);
    }
    if (found.size >= limit) break;
  }
  return { items: [...found.values()].slice(0, limit), nextCursor: null };
}
