import { sql } from 'kysely';

import { hasPassed } from '@/lib/rules/ranges';

import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { notify } from '../notifications';
import { blockedWith } from '../relations';
import { findInvitation } from './invitationRows';
import { announceInvitations, INVITATION_KEYS, moveInvitations, tellOtherSide } from './status';

/** For cancelled bookings. Their players hear of the cancellation, so only those yet to answer are told here. */
export async function withdrawInvitationsFor(change: ClubChange, bookingIds: readonly string[]) {
  const standing = sql<boolean>`booking_id = any(${bookingIds}::uuid[]) and status in ('pending', 'accepted')`;
  for (const invitation of await moveInvitations(change, standing, 'withdrawn')) {
    if (invitation.status === 'pending')
      await tellOtherSide(change, invitation, 'invitation.withdrawn', invitation.fromId);
  }
}

/** Keeps invitations in step with a booking's players, when someone joins it directly, leaves or is removed. */
export async function settleInvitation(
  change: ClubChange,
  bookingId: string,
  userId: string,
  outcome: 'joined' | 'gone',
) {
  const affected =
    outcome === 'joined'
      ? sql`to_id = ${userId} and status = 'pending'`
      : sql`(to_id = ${userId} and status = 'accepted')
          or (from_id = ${userId} and (status = 'pending' or (status = 'accepted' and kind = 'match')))`;
  await moveInvitations(
    change,
    sql<boolean>`booking_id = ${bookingId} and (${affected})`,
    outcome === 'joined' ? 'accepted' : 'withdrawn',
  );
}

/**
 * Gives a proposed match the caller's new booking, and returns the other players who agreed, to be put on it.
 * Those yet to answer stay invited, now to the booking and its time.
 */
export async function attachInvitation(
  change: MemberChange,
  invitationId: string,
  booking: { id: string; start: string },
) {
  const { db, club, userId, now } = change;
  const { from, start, status, bookingId } = await findInvitation(change, { invitationId });
  if (bookingId) throw refusal('invitation_has_court');
  if (hasPassed(start, now)) throw refusal('invitation_expired');
  if (from.id !== userId && status !== 'accepted') throw refusal('invitation_not_accepted');

  const proposal = await db
    .selectFrom('invitations')
    .select(['id', sql<boolean>`to_id in ${blockedWith(club.id, userId)}`.as('blocked')])
    .where((where) => where.and({ clubId: club.id, fromId: from.id, startsAt: start }))
    .where('bookingId', 'is', null)
    .where('status', 'in', ['pending', 'accepted'])
    .execute();
  if (proposal.length === 0) {
    throw refusal(
      status === 'pending' || status === 'accepted' ? 'invitation_has_court' : 'invitation_withdrawn',
    );
  }

  const idsWhere = (blocked: boolean) =>
    sql<boolean>`id = any(${proposal.filter((row) => row.blocked === blocked).map(({ id }) => id)}::uuid[])`;
  for (const invitation of await moveInvitations(change, idsWhere(true), 'withdrawn')) {
    await tellOtherSide(change, invitation, 'invitation.withdrawn', from.id);
  }
  const attached = await db
    .updateTable('invitations')
    .set({ bookingId: booking.id, startsAt: booking.start })
    .where(idsWhere(false))
    .returning(INVITATION_KEYS)
    .execute();
  await announceInvitations(change, attached);

  const references = { actorId: userId, bookingId: booking.id, start: booking.start };
  await notify(change, [from.id], 'invitation.courtBooked', { ...references, invitationId });
  for (const { id, toId } of attached) {
    await notify(change, [toId], 'invitation.courtBooked', { ...references, invitationId: id });
  }
  const agreed = attached.filter((invitation) => invitation.status === 'accepted').map(({ toId }) => toId);
  return [from.id, ...agreed].filter((playerId) => playerId !== userId);
}
