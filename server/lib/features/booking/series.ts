import { sql } from 'kysely';

import { weeksLater } from '@/lib/rules/bookingSeries';
import { dayOf, shiftDay } from '@/lib/rules/clubTime';
import { hasPassed } from '@/lib/rules/ranges';
import { type Booking, type Scope, SERIES_DATES_MAX } from '@/types/bookings';
import type { BookingSeries } from '@/types/bookingSeries';

import { bookingsIn, findBooking } from './bookingRows';
import { regularsOf } from './regulars';
import type { ClubChange, ClubReading, MemberReading } from '../../platform/context';
import { notFound, refusal } from '../../platform/refusal';

export interface DateInScope {
  booking: Booking;
  /** How many weeks of the series lie between the first date in scope and this one. */
  weeksOn: number;
}

const datesOfSeries = (reading: ClubReading, seriesId: string) =>
  bookingsIn(reading)
    .select(sql<number>`series_week`.as('week'))
    .where('seriesId', '=', seriesId)
    .where('seriesWeek', 'is not', null)
    .where('status', '=', 'confirmed')
    .orderBy('startsAt')
    .orderBy('seriesWeek');

/** The booking, followed for "this and later" by the later dates of its series that still stand. */
export async function datesInScope(
  reading: ClubReading,
  booking: Booking,
  scope: Scope,
): Promise<DateInScope[]> {
  const first = { booking, weeksOn: 0 };
  if (scope === 'one' || !booking.seriesId) return [first];
  const dates = await datesOfSeries(reading, booking.seriesId)
    .where('startsAt', '>=', booking.start)
    .execute();
  const firstWeek = dates.find(({ id }) => id === booking.id)?.week ?? 0;
  const later = dates.filter(({ id }) => id !== booking.id);
  return [first, ...later.map(({ week, ...date }) => ({ booking: date, weeksOn: week - firstWeek }))];
}

/** After "this and later" is cancelled, the weeks from there on are no longer the series' to fill. */
export async function endSeriesBefore({ db, club }: ClubChange, { seriesId, start }: Booking) {
  await db
    .updateTable('series')
    .set({ weeklyUntil: shiftDay(dayOf(start, club.timeZone), -1) })
    .where('id', '=', seriesId)
    .execute();
}

/** Refuses unless the series is this member's, and has no booking in that week. */
export async function requireEmptyWeek(
  reading: ClubReading,
  ownerId: string,
  { id, week }: { id: string; week: number },
) {
  const dates = await datesOfSeries(reading, id).where('ownerId', '=', ownerId).execute();
  if (dates.length === 0) throw notFound();
  if (dates.some((date) => date.week === week)) throw refusal('series_week_taken');
}

export async function readSeries(
  reading: MemberReading,
  { bookingId }: { bookingId: string },
): Promise<BookingSeries> {
  const { db, club, now } = reading;
  const { seriesId, owner } = await findBooking(reading, bookingId);
  if (!seriesId) throw notFound();
  if (owner.id !== reading.userId && reading.role !== 'admin') throw refusal('forbidden');
  const { weeklyUntil } = await db
    .selectFrom('series')
    .select('weeklyUntil')
    .where('id', '=', seriesId)
    .executeTakeFirstOrThrow(notFound);
  const booked = await datesOfSeries(reading, seriesId).select('opensDayBefore').execute();

  const dates = Array.from({ length: SERIES_DATES_MAX }, (_, week) => {
    const pattern = booked.find((date) => date.week >= week) ?? booked.at(-1);
    if (!pattern) return [];
    const time = {
      ...weeksLater(pattern, week - pattern.week, club.timeZone),
      courtName: pattern.courtName,
      week,
    };
    if (pattern.week === week) return hasPassed(time.end, now) ? [] : { ...time, booking: pattern };
    const canBeAdded = !hasPassed(time.start, now) && dayOf(time.start, club.timeZone) <= (weeklyUntil ?? '');
    return canBeAdded ? { ...time, booking: null } : [];
  });
  return {
    id: seriesId,
    owner,
    regulars: await regularsOf(reading, seriesId),
    opensDayBefore: booked.at(-1)?.opensDayBefore ?? false,
    dates: dates.flat(),
  };
}
