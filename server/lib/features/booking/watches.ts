import { sql } from 'kysely';

import { dayOf, dayRange } from '@/lib/rules/clubTime';
import { hasPassed } from '@/lib/rules/ranges';
import type { CourtTime } from '@/types/bookings';

import { earliestStartFor } from './bookingRows';
import { occupancyOf } from './occupancy';
import type { ClubChange, ClubReading, MemberChange, MemberReading } from '../../platform/context';
import { refusal } from '../../platform/refusal';

const WATCHES_MAX = 50;

export type Watch = CourtTime & { userId: string };

export const currentWatches = ({ db, club, nowIso }: ClubReading) =>
  db
    .selectFrom('slotWatches')
    .select(['userId', 'courtId', 'startsAt as start', 'endsAt as end'])
    .where('clubId', '=', club.id)
    .where('startsAt', '>', earliestStartFor(nowIso))
    .where('endsAt', '>', nowIso)
    .orderBy('startsAt')
    .orderBy('courtId')
    .orderBy('userId');

/** Condition on a watch: it is one of these. */
export const isOneOf = (watches: Omit<Watch, 'end'>[]) => sql<boolean>`(user_id, court_id, starts_at) in (
  select * from json_to_recordset(${JSON.stringify(watches)})
    as watch ("userId" uuid, "courtId" uuid, start timestamptz))`;

export const listWatches = async (reading: MemberReading) => ({
  items: await currentWatches(reading).where('userId', '=', reading.userId).execute(),
  nextCursor: null,
});

export async function addWatch(change: MemberChange, { courtId, start, end }: CourtTime) {
  const { db, club, userId, now } = change;
  if (hasPassed(start, now)) throw refusal('slot_past');
  const midnight = dayRange(dayOf(start, club.timeZone), club.timeZone).end;
  const watch = { courtId, start, end: end < midnight ? end : midnight };
  if ((await occupancyOf(change, [watch])).taken.length === 0) throw refusal('slot_is_free');

  await removeWatch(change, watch);
  if ((await listWatches(change)).items.length >= WATCHES_MAX)
    throw refusal('watch_limit', { max: WATCHES_MAX });
  await db
    .insertInto('slotWatches')
    .values({ clubId: club.id, userId, courtId, startsAt: start, endsAt: watch.end })
    .execute();
  return watch;
}

export async function endWatches(change: ClubChange, watches: Omit<Watch, 'end'>[]) {
  if (watches.length === 0) return;
  await change.db.deleteFrom('slotWatches').where(isOneOf(watches)).execute();
}

export async function removeWatch(change: MemberChange, { courtId, start }: Omit<CourtTime, 'end'>) {
  await endWatches(change, [{ courtId, start, userId: change.userId }]);
  return {};
}

/** Members who got their place have nothing left to wait for. */
export const stopWatching = ({ db }: ClubChange, userIds: string[], { courtId, start, end }: CourtTime) =>
  db
    .deleteFrom('slotWatches')
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .where('courtId', '=', courtId)
    .where('startsAt', '<', end)
    .where('endsAt', '>', start)
    .execute();

export const dropWatchesOf = ({ db, club }: ClubChange, userId: string) =>
  db
    .deleteFrom('slotWatches')
    .where((where) => where.and({ userId, clubId: club.id }))
    .execute();
