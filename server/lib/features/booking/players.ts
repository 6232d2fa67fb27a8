import { sql } from 'kysely';

import { everyoneOn, hasJoined, joinProblem, lineUpProblem, placesTaken } from '@/lib/rules/openSessions';
import type { Booking, SessionChanges } from '@/types/bookings';
import { PLAYERS_NEEDED } from '@/types/constants';

import type { ClubChange, MemberChange } from '../../platform/context';
import { notFound, Refusal, refusal } from '../../platform/refusal';
import { notify } from '../notifications';
import { blockedIds } from '../relations';
import { findBooking, referencesTo } from './bookingRows';
import { saveSessions } from './sessions';
import { stopWatching } from './watches';

async function saveLineUp(change: ClubChange, before: Booking, changes?: SessionChanges) {
  const [booking] = await saveSessions(change, [before], changes);
  if (!booking) throw notFound();
  return booking;
}

export function requireUnstarted(booking: Booking, now: Date) {
  const problem = lineUpProblem(booking, now);
  if (problem) throw new Refusal(problem);
  return booking;
}

/**
 * Puts members on a booking without a notice, and makes the places that they need.
 * `places` is how many the game has, which an open session may exceed.
 */
export async function seatPlayers(
  change: ClubChange,
  booking: Booking,
  userIds: string[],
  { places = booking.playersNeeded } = {},
) {
  const newcomers = userIds.filter((userId) => !everyoneOn(booking).includes(userId));
  const taken = placesTaken(booking) + newcomers.length;
  if (taken > PLAYERS_NEEDED.max) throw refusal('session_full');
  await sql`
    with welcomed_back as (
      delete from booking_removals where booking_id = ${booking.id} and user_id = any(${newcomers}::uuid[])
    )
    insert into booking_players (booking_id, user_id, joined_at)
    select ${booking.id}, unnest(${newcomers}::uuid[]), ${change.nowIso}`.execute(change.db);
  await stopWatching(change, newcomers, booking);
  const playersNeeded = Math.max(places, taken, booking.isOpenSession ? booking.playersNeeded : 0);
  return saveLineUp(change, booking, { playersNeeded });
}

/** Takes a player off a booking without a notice. */
async function unseatPlayer(change: ClubChange, booking: Booking, userId: string) {
  await change.db
    .deleteFrom('bookingPlayers')
    .where((where) => where.and({ bookingId: booking.id, userId }))
    .execute();
  return saveLineUp(change, booking);
}

const wasRemoved = ({ db, userId }: MemberChange, bookingId: string) =>
  db
    .selectFrom('bookingRemovals')
    .select('userId')
    .where((where) => where.and({ bookingId, userId }))
    .executeTakeFirst();

/** An invitation opens a private booking to the caller. The inviter hears of the answer, not of the join. */
export async function joinSession(
  change: MemberChange,
  bookingId: string,
  { invitedBy }: { invitedBy?: string } = {},
) {
  const { db, club, userId, now } = change;
  const booking = await findBooking(change, bookingId);
  const problem = joinProblem(booking, userId, now, invitedBy !== undefined);
  if (problem) throw new Refusal(problem);
  if (hasJoined(booking, userId)) return booking;
  const blocked = await blockedIds(db, club.id, userId);
  // The words of a closed session, so that nobody learns of a block.
  if (everyoneOn(booking).some((id) => blocked.includes(id))) throw refusal('session_closed');
  if (!invitedBy && (await wasRemoved(change, bookingId))) throw refusal('removed_from_session');

  const others = everyoneOn(booking).filter((id) => id !== invitedBy);
  await notify(change, others, 'session.joined', referencesTo(booking, userId));
  return seatPlayers(change, booking, [userId]);
}

/** A player gives up their place, and the others hear of it. */
export async function givePlaceUp(change: ClubChange, booking: Booking, userId: string) {
  await notify(change, everyoneOn(booking), 'session.left', referencesTo(booking, userId));
  return unseatPlayer(change, booking, userId);
}

export async function leaveSession(change: MemberChange, { bookingId }: { bookingId: string }) {
  const { userId } = change;
  const booking = requireUnstarted(await findBooking(change, bookingId), change.now);
  if (booking.owner.id === userId) throw refusal('own_session');
  return hasJoined(booking, userId) ? givePlaceUp(change, booking, userId) : booking;
}

/** The owner takes a player off, who can then come back only by invitation. */
export async function takePlayerOff(change: MemberChange, booking: Booking, userId: string) {
  await change.db.insertInto('bookingRemovals').values({ bookingId: booking.id, userId }).execute();
  await notify(change, [userId], 'session.removed', referencesTo(booking, change.userId));
  return unseatPlayer(change, booking, userId);
}
