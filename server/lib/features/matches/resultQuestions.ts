import { sql } from 'kysely';

import { confirmsAtOf } from '@/lib/rules/matchMoves';
import { minutesAfter } from '@/lib/rules/ranges';
import type { OccasionIds } from '@/types/occasions';

import type { ClubChange, Moment } from '../../platform/context';
import { earliestStartFor } from '../booking';
import { markAnswered, notifyEach } from '../notifications';

/** Players get this long to record a result unasked. */
const MINUTES_BEFORE_ASKING = 15;
/** After downtime, or an upgrade, older bookings are left in peace. */
const HOURS_WORTH_ASKING = 6;

const joiners = sql<string[]>`array(select user_id from booking_players where booking_id = reservations.id)`;

/** Bookings that lately ended with four members, and have no result, no rotation and no question yet. */
export function bookingsWithoutResult({ db, nowIso }: Moment) {
  const endedSince = minutesAfter(nowIso, -HOURS_WORTH_ASKING * 60);
  return db
    .selectFrom('reservations')
    .where(sql<boolean>`club_id = any(array(select id from clubs))`)
    .where(sql<boolean>`starts_at between ${earliestStartFor(endedSince)} and ${nowIso}`)
    .where(sql<boolean>`ends_at between ${endedSince} and ${minutesAfter(nowIso, -MINUTES_BEFORE_ASKING)}`)
    .where('status', '=', 'confirmed')
    .where(
      sql<boolean>`cardinality(${joiners}) >= 3
        and not exists (select from result_questions where booking_id = reservations.id)
        and not exists (select from matches where booking_id = reservations.id)
        and not exists (select from rotations where booking_id = reservations.id)`,
    );
}

export async function askForResults(change: ClubChange) {
  const { db, club, nowIso } = change;
  const bookings = await bookingsWithoutResult(change)
    .select([
      'id as bookingId',
      'courtId',
      'startsAt as start',
      sql<string[]>`owner_id || ${joiners}`.as('playerIds'),
    ])
    .where('clubId', '=', club.id)
    .execute();
  await sql`insert into result_questions (booking_id, asked_at)
    select unnest(${bookings.map(({ bookingId }) => bookingId)}::uuid[]), ${nowIso}`.execute(db);
  await notifyEach(
    change,
    'result.asked',
    bookings.map(({ playerIds, ...booking }) => ({
      recipients: playerIds,
      references: { ...booking, end: confirmsAtOf(nowIso) },
    })),
  );
}

export async function closeResultQuestion(change: ClubChange, { bookingId }: OccasionIds) {
  if (bookingId) await markAnswered(change, 'result.asked', { bookingId });
}
