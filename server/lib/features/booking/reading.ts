import { sql } from 'kysely';

import { dayRange, daysTouched, weekdayOf } from '@/lib/rules/clubTime';
import { everyoneOn } from '@/lib/rules/openSessions';
import type { BookingDetail } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';
import type { bookingEndpoints } from '@/types/endpoints/bookings';

import type { ClubReading, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { blockedWith, connectionsOf } from '../relations';
import { bookingDetailsIn, bookingsIn } from './bookingRows';
import { isHeld } from './occupancy';
import { hasOnIt } from './whoPlays';

/** Guests' names and an admin's reason are for the booking's own players and the admins. */
const asSeenBy = ({ role, userId }: MemberReading, booking: BookingDetail) =>
  role === 'admin' || everyoneOn(booking).includes(userId)
    ? booking
    : { ...booking, cancelReason: null, guests: [] };

export async function readBooking(reading: MemberReading, { bookingId }: { bookingId: string }) {
  const booking = bookingDetailsIn(reading).where('reservations.id', '=', bookingId);
  return asSeenBy(reading, await booking.executeTakeFirstOrThrow(notFound));
}

export const listHeld = async (reading: MemberReading) => ({
  items: await reading.db
    .selectFrom('reservations')
    .innerJoin('courts', 'courts.id', 'reservations.courtId')
    .select([
      'reservations.id',
      'courtId',
      'name as courtName',
      'startsAt as start',
      'endsAt as end',
      'byAdmin',
    ])
    .where('ownerId', '=', reading.userId)
    .where(isHeld(reading))
    .orderBy('startsAt')
    .orderBy('courts.seq')
    .execute(),
  nextCursor: null,
});

/** A member's own bookings that have not started, and the others' that they have joined. */
export function upcomingBookingsOf(reading: ClubReading, userId: string) {
  const upcoming = bookingsIn(reading)
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', reading.nowIso)
    .orderBy('startsAt')
    .orderBy('courts.seq');
  const places = reading.db.selectFrom('bookingPlayers').select('bookingId').where('userId', '=', userId);
  return {
    owned: upcoming.where('ownerId', '=', userId),
    joined: upcoming.where('reservations.id', 'in', places),
  };
}

const isUpcomingSession = ({ club, nowIso }: ClubReading) => sql<boolean>`reservations.club_id = ${club.id}
  and is_open_session and status = 'confirmed' and starts_at > ${nowIso}`;

/** Condition on an upcoming session. The days come from our own zone rules, which the database may not share. */
async function isOnWeekdays(reading: ClubReading, weekdays: string[]) {
  const { db, club, nowIso } = reading;
  const last = await db
    .selectFrom('reservations')
    .select('endsAt')
    .where(isUpcomingSession(reading))
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const days = (last ? daysTouched({ start: nowIso, end: last.endsAt }, club.timeZone) : [])
    .filter((day) => weekdays.includes(weekdayOf(day)))
    .map((day) => dayRange(day, club.timeZone));
  return sql<boolean>`starts_at <@ (select range_agg(tstzrange(start, "end"))
    from json_to_recordset(${JSON.stringify(days)}) as day (start timestamptz, "end" timestamptz))`;
}

export async function listOpenSessions(
  reading: MemberReading,
  { userId, connections, level, days, ...page }: ParsedInputOf<typeof bookingEndpoints.openSessions>,
) {
  const { club, userId: callerId } = reading;
  let sessions = bookingDetailsIn(reading)
    .where(isUpcomingSession(reading))
    .where(
      sql<boolean>`players_needed > guest_count + (select count(*) from booking_players where booking_id = reservations.id)`,
    )
    .where(({ not }) => not(hasOnIt(blockedWith(club.id, callerId))));
  if (userId) sessions = sessions.where(hasOnIt(sql`(${userId})`));
  if (level) sessions = sessions.where(sql<boolean>`coalesce(level = ${level}, true)`);
  if (days) sessions = sessions.where(await isOnWeekdays(reading, days.split(',')));
  if (connections) {
    sessions = sessions
      .where(hasOnIt(connectionsOf(club.id, callerId)))
      .where(({ not }) => not(hasOnIt(sql`(${callerId})`)));
  }
  const found = await paginate(sessions, page, {
    by: ['reservations.startsAt', 'reservations.id'],
    direction: 'asc',
  });
  return { ...found, items: found.items.map((session) => asSeenBy(reading, session)) };
}
