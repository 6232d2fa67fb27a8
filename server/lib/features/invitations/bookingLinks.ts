import { sql } from 'kysely';

import { MATCH_PLACES } from '@/lib/rules/invitations';
import { everyoneOn } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';

import { findGame, type Game, isTo, keyOf, playerIdsOf, referencesOf, requireOwnComingGame } from './games';
import { findInvitation } from './invitationRows';
import { settleGame } from './lineUp';
import { endInvitations, IS_PENDING, pendingTo, tellInvitees } from './status';
import { fixTime, setStart } from './times';
import type { ClubChange, ClubReading, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { seatPlayers } from '../booking';
import { notify, notifyEach } from '../notifications';
import { blockedIds } from '../relations';

/** Most bookings have neither invitations nor a match, and need nothing more than this query. */
async function invitedAmong({ db }: ClubReading, bookingIds: string[]) {
  const { rows } = await sql<{ bookingId: string }>`
    select booking_id from invitations where booking_id = any(${bookingIds}::uuid[])
    union select booking_id from agreed_matches where booking_id = any(${bookingIds}::uuid[])`.execute(db);
  return rows.map(({ bookingId }) => bookingId);
}

/** For cancelled bookings. Their players hear of the cancellation, so only those yet to answer are told. */
export async function withdrawInvitationsFor(change: ClubChange, bookingIds: readonly string[]) {
  const isToThem = sql`booking_id = any(${bookingIds}::uuid[])`;
  await endInvitations(change, sql`${isToThem} and status = 'accepted'`, 'withdrawn');
  const unanswered = await endInvitations(change, sql`${isToThem} and ${IS_PENDING}`, 'withdrawn');
  await notifyEach(
    change,
    'invitation.withdrawn',
    unanswered.map(({ id, toId, agreedMatchId, startsAt }) => ({
      recipients: [toId],
      references: { invitationId: id, agreedMatchId: agreedMatchId ?? undefined, start: startsAt },
    })),
  );
}

/** For any change of a booking's players, guests or places. */
export async function followLineUp(change: ClubChange, bookingId: string) {
  if ((await invitedAmong(change, [bookingId])).length > 0) await settleGame(change, { bookingId });
}

/** Moves the bookings' matches and invitations along, and tells both times to those yet to answer. */
export async function followMovedBookings(
  change: MemberChange,
  moves: { before: Booking; after: Booking }[],
) {
  const retimed = moves.filter(({ before, after }) => before.start !== after.start);
  const invitedIds = await invitedAmong(
    change,
    retimed.map(({ after }) => after.id),
  );
  for (const { before } of retimed.filter(({ after }) => invitedIds.includes(after.id))) {
    const game = await findGame(change, { bookingId: before.id });
    await setStart(change, game, game.start);
    const move = { actorId: change.userId, formerStart: before.start };
    await tellInvitees(change, game, await pendingTo(change, game), 'invitation.moved', move);
  }
}

async function requireNoBlockBetween({ db, club }: ClubReading, userIds: string[], otherIds: string[]) {
  for (const userId of userIds.filter((id) => !otherIds.includes(id))) {
    const blocked = await blockedIds(db, club.id, userId);
    if (otherIds.some((id) => blocked.includes(id))) throw refusal('booking_not_for_match');
  }
}

/** From here on the booking holds the match's players, and the invitations to either are to both. */
async function joinMatchAndBooking(change: ClubChange, match: Game, { id: bookingId, start }: Booking) {
  const { db } = change;
  const { agreedMatchId } = match;
  const isAskedTwice = sql<boolean>`booking_id = ${bookingId} and ${IS_PENDING}
    and to_id in (select to_id from invitations where ${isTo(match)} and ${IS_PENDING})`;
  await endInvitations(change, isAskedTwice, 'withdrawn');
  await db
    .updateTable('invitations')
    .set({ agreedMatchId, bookingId })
    .where(sql<boolean>`(${isTo(match)} or booking_id = ${bookingId})`)
    .execute();
  await db.updateTable('agreedMatches').set({ bookingId }).where('id', '=', agreedMatchId).execute();
  await db.deleteFrom('agreedMatchPlayers').where('agreedMatchId', '=', agreedMatchId).execute();
  await setStart(change, match, start);
}

/** Puts a match on the caller's booking. If that starts at another time, everyone is told both. */
export async function giveCourt(change: MemberChange, proposed: Game, booking: Booking) {
  const { userId } = change;
  const match = proposed.offeredTimes.length > 0 ? await fixTime(change, proposed, booking.start) : proposed;
  await requireNoBlockBetween(change, everyoneOn(booking), playerIdsOf(match));
  const newcomerIds = playerIdsOf(match).filter((id) => !everyoneOn(booking).includes(id));
  await seatPlayers(change, booking, newcomerIds, { places: MATCH_PLACES[match.format ?? 'doubles'] });
  await joinMatchAndBooking(change, match, booking);
  const game = await settleGame(change, keyOf(match));

  if (game.start === match.start) {
    await notify(change, playerIdsOf(match), 'invitation.courtBooked', referencesOf(game, userId));
  } else {
    const move = { actorId: userId, formerStart: match.start };
    await notify(change, playerIdsOf(match), 'agreedMatch.moved', { ...referencesOf(game), ...move });
    await tellInvitees(change, game, await pendingTo(change, game), 'invitation.moved', move);
  }
  return game;
}

/** Gives a booking of the caller's to their match, which is named by its id or by an invitation to it. */
export async function giveCourtToMatch(
  change: MemberChange,
  { agreedMatchId, invitationId }: { agreedMatchId?: string; invitationId?: string },
  booking: Booking,
) {
  const match = await findGame(
    change,
    invitationId ? await findInvitation(change, { invitationId }) : { agreedMatchId },
  );
  if (match.booking?.id === booking.id) return booking;
  if (match.booking) throw refusal('invitation_has_court');
  if (!playerIdsOf(match).includes(change.userId)) throw refusal('invitation_not_accepted');
  const game = await giveCourt(change, requireOwnComingGame(match, change), booking);
  return game.booking ?? booking;
}

/** The same for a booking that the caller made earlier. */
export async function giveOwnBooking(
  change: MemberChange,
  { agreedMatchId, bookingId }: { agreedMatchId: string; bookingId: string },
) {
  const own = requireOwnComingGame(await findGame(change, { bookingId }), change);
  if (own.booking?.owner.id !== change.userId) throw refusal('forbidden');
  if (own.agreedMatchId && own.agreedMatchId !== agreedMatchId) throw refusal('booking_has_match');
  await giveCourtToMatch(change, { agreedMatchId }, own.booking);
}
