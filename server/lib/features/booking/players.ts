import { sql } from 'kysely';

import { everyoneOn, hasJoined, joinProblem, lineUpProblem, placesLeft } from '@/lib/rules/openSessions';
import { type Booking, type bookingEndpoints, PLAYERS_NEEDED } from '@/types/bookings';
import type { ParsedInputOf } from '@/types/endpoint';

import type { ClubChange, MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { settleInvitation } from '../invitations';
import { notify } from '../notifications';
import { blockedBetween, connectionsOf } from '../relations';
import { findBooking, referencesTo } from './bookingRows';
import { publishBookings } from './publishing';
import { stopWatching, tellWatchersOfFreePlace } from './watches';

type SessionSettings = Partial<Pick<Booking, 'isOpenSession' | 'playersNeeded'>>;

const canBeJoined = (booking: Booking) => booking.isOpenSession && placesLeft(booking) > 0;

/** Ends every change to a booking's players or places: raises its version and spreads the news. */
async function saveLineUp(change: ClubChange, before: Booking, settings: SessionSettings = {}) {
  await change.db
    .updateTable('reservations')
    .set({ ...settings, version: sql`version + 1` })
    .where('id', '=', before.id)
    .execute();
  const booking = await findBooking(change, before.id);
  publishBookings(change, [booking], [before]);
  if (canBeJoined(booking) && !canBeJoined(before)) await tellWatchersOfFreePlace(change, booking);
  return booking;
}

async function seatPlayer(change: ClubChange, booking: Booking, userId: string) {
  await change.db
    .insertInto('bookingPlayers')
    .values({ bookingId: booking.id, userId, joinedAt: change.nowIso })
    .execute();
  await stopWatching(change, userId, booking);
  return saveLineUp(change, booking, {
    playersNeeded: Math.max(booking.playersNeeded, booking.players.length + 1),
  });
}

export async function unseatPlayer(change: ClubChange, booking: Booking, userId: string) {
  await change.db
    .deleteFrom('bookingPlayers')
    .where('bookingId', '=', booking.id)
    .where('userId', '=', userId)
    .execute();
  await settleInvitation(change, booking.id, userId, 'gone');
  return saveLineUp(change, booking);
}

function requireUnstarted(booking: Booking, now: Date) {
  const problem = lineUpProblem(booking, now);
  if (problem) throw new Refusal(problem);
  return booking;
}

async function join(change: MemberChange, bookingId: string, invited: boolean) {
  const { db, club, userId, now } = change;
  const booking = await findBooking(change, bookingId);
  const problem = joinProblem(booking, userId, now, invited);
  if (problem) throw new Refusal(problem);
  if (hasJoined(booking, userId)) return booking;
  // The words of a closed session, so that nobody learns of a block.
  if (await blockedBetween(db, club.id, userId, booking.owner.id)) throw refusal('session_closed');
  await notify(change, everyoneOn(booking), 'session.joined', referencesTo(booking, userId));
  return seatPlayer(change, booking, userId);
}

/** The caller takes up an invitation, which also opens a private booking to them. */
export const joinSession = (change: MemberChange, bookingId: string) => join(change, bookingId, true);

export async function joinOpenSession(change: MemberChange, { bookingId }: { bookingId: string }) {
  const booking = await join(change, bookingId, false);
  await settleInvitation(change, bookingId, change.userId, 'joined');
  return booking;
}

/** Puts a player of an agreed match on its booking, making a place for them if need be. */
export async function addPlayer(change: ClubChange, bookingId: string, userId: string) {
  const booking = requireUnstarted(await findBooking(change, bookingId), change.now);
  if (everyoneOn(booking).includes(userId)) return booking;
  if (booking.players.length >= PLAYERS_NEEDED.max) throw refusal('session_full');
  return seatPlayer(change, booking, userId);
}

export async function leaveSession(change: MemberChange, { bookingId }: { bookingId: string }) {
  const { userId } = change;
  const booking = requireUnstarted(await findBooking(change, bookingId), change.now);
  if (booking.owner.id === userId) throw refusal('own_session');
  if (!hasJoined(booking, userId)) return booking;
  await notify(change, [booking.owner.id], 'session.left', referencesTo(booking, userId));
  return unseatPlayer(change, booking, userId);
}

async function findOwnSession(change: MemberChange, bookingId: string) {
  const booking = await findBooking(change, bookingId);
  if (booking.owner.id !== change.userId) throw refusal('forbidden');
  return requireUnstarted(booking, change.now);
}

export async function removePlayer(
  change: MemberChange,
  { bookingId, userId }: ParsedInputOf<typeof bookingEndpoints.removePlayer>,
) {
  const booking = await findOwnSession(change, bookingId);
  if (!hasJoined(booking, userId)) return booking;
  await notify(change, [userId], 'session.removed', referencesTo(booking, change.userId));
  return unseatPlayer(change, booking, userId);
}

export async function editSession(
  change: MemberChange,
  { bookingId, ...settings }: ParsedInputOf<typeof bookingEndpoints.update>,
) {
  const before = await findOwnSession(change, bookingId);
  const count = before.players.length;
  if ((settings.playersNeeded ?? count) < count)
    throw refusal('below_joined', { field: 'playersNeeded', count });
  const booking = await saveLineUp(change, before, settings);
  if (!before.isOpenSession && canBeJoined(booking)) await tellConnections(change, booking);
  return booking;
}

/** Tells the owner's connections of a newly opened session, once however often it is closed and reopened. */
export async function tellConnections(change: MemberChange, session: Booking) {
  const { db, club, userId } = change;
  const { rows } = await sql<{ otherId: string }>`
    select other_id from ${connectionsOf(club.id, userId)} as others
    where other_id <> all(${everyoneOn(session)}::uuid[]) and not exists (
      select from notifications
      where user_id = other_id and type = 'session.openedByConnection'
        and params ->> 'actorId' = ${userId} and params ->> 'bookingId' = ${session.id}
    )`.execute(db);
  const untold = rows.map(({ otherId }) => otherId);
  await notify(change, untold, 'session.openedByConnection', referencesTo(session, userId));
}
