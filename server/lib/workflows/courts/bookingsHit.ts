import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { type Setup, stopsFitting } from '@/lib/rules/misfits';
import { hasPassed, overlaps } from '@/lib/rules/ranges';
import { BOOKINGS_LISTED_MAX, type CancelChoice } from '@/types/blocks';
import type { TimeRange } from '@/types/bookings';

import { bookingsById, earliestStartFor } from '../../features/booking';
import { wantedTimes } from '../../features/courts';
import type { ClubReading } from '../../platform/context';
import { refusal } from '../../platform/refusal';

type OnCourts = TimeRange & { courtIds: string[] };

const digestOf = (ids: string[]) =>
  createHash('sha256')
    .update([...ids].sort().join())
    .digest('hex');

/** `ids` come soonest first. */
export const describeHit = async (reading: ClubReading, ids: string[]) => ({
  total: ids.length,
  ...(ids.length > BOOKINGS_LISTED_MAX && { digest: digestOf(ids) }),
  bookings: await bookingsById(reading, ids.slice(0, BOOKINGS_LISTED_MAX)).execute(),
});

/** Refuses, with the whole list, a change that would cancel a booking that the admin has not agreed to. */
export async function requireAgreed(
  reading: ClubReading,
  ids: string[],
  choice: CancelChoice,
  code: 'slot_taken' | 'more_bookings_hit',
) {
  if (choice === true || choice === digestOf(ids)) return;
  const agreed = new Set(Array.isArray(choice) ? choice : []);
  if (ids.some((id) => !agreed.has(id))) throw refusal(code, await describeHit(reading, ids));
}

/**
 * The bookings that must go before these times can be blocked. A finished booking stays,
 * so a time that reaches back over one begins where it ended.
 */
export async function bookingsInTheWay<Time extends OnCourts>({ db, club, now }: ClubReading, times: Time[]) {
  const courtIds = [...new Set(times.flatMap((time) => time.courtIds))];
  // `offset 0` keeps this a search of the index for each time; as a plain join it scans the table.
  const { rows } = await sql<{ id: string; courtId: string } & TimeRange>`
    select distinct taken.* from ${wantedTimes(times)}, lateral (
      select id, court_id, starts_at as start, ends_at as "end" from reservations
      where club_id = ${club.id} and status = 'confirmed' and court_id = any(${courtIds}::uuid[])
        and starts_at > wanted.starts_at - interval '26 hours' and starts_at < wanted.ends_at
        and ends_at > wanted.starts_at
      offset 0
    ) as taken order by start, id`.execute(db);
  const under = (time: Time) =>
    rows.filter((row) => overlaps(row, time) && time.courtIds.includes(row.courtId));
  const ids = new Set<string>();
  const free = times.map((time) => {
    let { start } = time;
    for (const { id, end } of under(time)) {
      if (!hasPassed(end, now)) ids.add(id);
      else if (end > start) start = end;
    }
    return { ...time, start };
  });
  return { bookingIds: [...ids], times: free.filter(({ start, end }) => start < end) };
}

/** The bookings that have not ended, on one court or all, that a change of hours or limits stops fitting. */
export async function bookingsOutOfPlace(
  { db, club, now, nowIso }: ClubReading,
  { before, after, courtId }: { before: Setup; after: Setup; courtId?: string },
) {
  const times = await db
    .selectFrom('reservations')
    .select([
      'startsAt as start',
      'endsAt as end',
      'byAdmin',
      sql<string[]>`json_agg(id order by id)`.as('ids'),
    ])
    .where((where) => where.and({ clubId: club.id, status: 'confirmed', ...(courtId && { courtId }) }))
    .where('startsAt', '>', earliestStartFor(nowIso))
    .where('endsAt', '>', nowIso)
    .groupBy(['startsAt', 'endsAt', 'byAdmin'])
    .orderBy('startsAt')
    .orderBy('endsAt')
    .orderBy('byAdmin')
    .execute();
  return times.filter((time) => stopsFitting(before, after, time, now)).flatMap(({ ids }) => ids);
}
