import { sql } from 'kysely';

import { dayOf, dayRange } from '@/lib/rules/clubTime';
import { freeGaps } from '@/lib/rules/freeGaps';
import { everyoneOn } from '@/lib/rules/openSessions';
import { hasPassed, overlaps } from '@/lib/rules/ranges';
import type { Booking, CourtTime } from '@/types/bookings';

import type { ClubChange, ClubReading, MemberChange, MemberReading } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { announce } from '../../platform/transactions';
import { availabilityOf } from '../courts';
import { notify } from '../notifications';
import { blockedWith } from '../relations';
import { earliestStartFor, referencesTo } from './bookingRows';

const WATCHES_MAX = 50;

type Watch = CourtTime & { userId: string };

const meets = (one: CourtTime, other: CourtTime) => one.courtId === other.courtId && overlaps(one, other);

const currentWatches = ({ db, club, nowIso }: ClubReading) =>
  db
    .selectFrom('slotWatches')
    .select(['userId', 'courtId', 'startsAt as start', 'endsAt as end'])
    .where('clubId', '=', club.id)
    .where('startsAt', '>', earliestStartFor(nowIso))
    .where('endsAt', '>', nowIso);

export const listWatches = async (reading: MemberReading) => ({
  items: await currentWatches(reading).where('userId', '=', reading.userId).orderBy('startsAt').execute(),
  nextCursor: null,
});

export async function addWatch(change: MemberChange, { courtId, start, end }: CourtTime) {
  const { db, club, userId, now } = change;
  if (hasPassed(start, now)) throw refusal('slot_past');
  const date = dayOf(start, club.timeZone);
  const midnight = dayRange(date, club.timeZone).end;
  const watch = { courtId, start, end: end < midnight ? end : midnight };
  const { bookings, blocks } = await availabilityOf(db, club, date);
  if (![...bookings, ...blocks].some((taken) => meets(taken, watch))) throw refusal('slot_is_free');

  await removeWatch(change, watch);
  if ((await listWatches(change)).items.length >= WATCHES_MAX)
    throw refusal('watch_limit', { max: WATCHES_MAX });
  await db
    .insertInto('slotWatches')
    .values({ clubId: club.id, userId, courtId, startsAt: start, endsAt: watch.end })
    .execute();
  return watch;
}

async function endWatches(change: ClubChange, watches: Omit<Watch, 'end'>[]) {
  if (watches.length === 0) return;
  const keys = watches.map(({ userId, courtId, start }) => sql`(${userId}, ${courtId}, ${start})`);
  await change.db
    .deleteFrom('slotWatches')
    .where(sql<boolean>`(user_id, court_id, starts_at) in (${sql.join(keys)})`)
    .execute();
  announce(change, ['bookings'], watchersOf(watches));
}

const watchersOf = (watches: Pick<Watch, 'userId'>[]) => [...new Set(watches.map(({ userId }) => userId))];

export async function removeWatch(change: MemberChange, time: Omit<CourtTime, 'end'>) {
  await endWatches(change, [{ ...time, userId: change.userId }]);
  return {};
}

/** Ends the watches on these times, and tells their members, where something can now really be booked. */
export async function tellWatchersOfFreeTime(change: ClubChange, freed: CourtTime[]) {
  if (freed.length === 0) return;
  const { db, club, now } = change;
  const lastEnd = freed.reduce((latest, { end }) => (end > latest ? end : latest), '');
  const nearby = await currentWatches(change).where('startsAt', '<', lastEnd).orderBy('startsAt').execute();
  const watches = nearby.filter((watch) => freed.some((time) => meets(time, watch)));

  for (const date of new Set(watches.map(({ start }) => dayOf(start, club.timeZone)))) {
    const gaps = freeGaps(await availabilityOf(db, club, date), club.minSlots * club.slotMinutes, now);
    const met = watches.flatMap((watch) => {
      const gap = gaps.find((candidate) => meets(candidate, watch));
      return gap ? [{ ...watch, gap }] : [];
    });
    // A member who watches several slots of one freed stretch hears of it once.
    const news = met.filter(
      (watch) =>
        !met.some(
          ({ userId, courtId, end }) =>
            userId === watch.userId && courtId === watch.courtId && end === watch.start,
        ),
    );
    for (const { userId, gap } of news) {
      await notify(change, [userId], 'slot.freed', { courtId: gap.courtId, start: gap.start });
    }
    await endWatches(change, met);
  }
}

export async function tellWatchersOfFreePlace(change: ClubChange, session: Booking) {
  const watches = await currentWatches(change)
    .where('courtId', '=', session.courtId)
    .where('startsAt', '<', session.end)
    .where('endsAt', '>', session.start)
    .where('userId', 'not in', everyoneOn(session))
    .where('userId', 'not in', blockedWith(change.club.id, session.owner.id))
    .execute();
  await notify(change, watchersOf(watches), 'session.placeFreed', referencesTo(session));
  await endWatches(change, watches);
}

/** A member who got their place has nothing left to wait for. */
export const stopWatching = ({ db }: ClubChange, userId: string, { courtId, start, end }: CourtTime) =>
  db
    .deleteFrom('slotWatches')
    .where((where) => where.and({ userId, courtId }))
    .where('startsAt', '<', end)
    .where('endsAt', '>', start)
    .execute();
