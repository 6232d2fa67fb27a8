import { type RawBuilder, sql } from 'kysely';

import { everyoneOn } from '@/lib/rules/openSessions';
import type { bookingEndpoints } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';

import { bookingDetailsIn } from './bookingRows';
import type { MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { blockedWith, connectionsOf } from '../relations';

export async function readBooking(reading: MemberReading, { bookingId }: { bookingId: string }) {
  const booking = await bookingDetailsIn(reading)
    .where('reservations.id', '=', bookingId)
    .executeTakeFirstOrThrow(notFound);
  const mayKnowWhy = reading.role === 'admin' || everyoneOn(booking).includes(reading.userId);
  return mayKnowWhy ? booking : { ...booking, cancelReason: null };
}

/** Condition on a booking: one of these members owns it or has joined it. */
const hasOnIt = (userIds: RawBuilder<unknown>) => sql<boolean>`(
  owner_id in ${userIds}
  or exists (select from booking_players where booking_id = reservations.id and user_id in ${userIds}))`;

export function listOpenSessions(
  reading: MemberReading,
  { userId, connections, ...page }: ParsedInputOf<typeof bookingEndpoints.openSessions>,
) {
  const { club, nowIso, userId: callerId } = reading;
  let sessions = bookingDetailsIn(reading)
    .where(sql<boolean>`is_open_session and status = 'confirmed'`)
    .where('startsAt', '>', nowIso)
    .where(
      'playersNeeded',
      '>',
      sql<number>`(select count(*) from booking_players where booking_id = reservations.id)`,
    )
    .where('ownerId', 'not in', blockedWith(club.id, callerId));
  if (userId) sessions = sessions.where(hasOnIt(sql`(${userId})`));
  if (connections) {
    sessions = sessions
      .where(hasOnIt(connectionsOf(club.id, callerId)))
      .where(({ not }) => not(hasOnIt(sql`(${callerId})`)));
  }
  return paginate(sessions, page, { by: ['reservations.startsAt', 'reservations.id'], direction: 'asc' });
}
