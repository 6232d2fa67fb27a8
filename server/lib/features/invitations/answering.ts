import { sql } from 'kysely';

import { nextStep } from '@/lib/rules/invitations';
import type { Invitation } from '@/types/invitations';

import { findInvitation } from './invitationRows';
import { moveInvitations, tellOtherSide } from './status';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { findBooking, joinSession } from '../booking';

type Target = { invitationId: string };
type Ending = 'accepted' | 'declined' | 'withdrawn';

const WHY_NOT_PENDING = {
  accepted: 'invitation_answered',
  declined: 'invitation_answered',
  withdrawn: 'invitation_withdrawn',
  expired: 'invitation_expired',
} as const;

function requirePending({ status }: Invitation) {
  if (status !== 'pending') throw refusal(WHY_NOT_PENDING[status]);
}

async function end(change: MemberChange, { id }: Invitation, ending: Ending) {
  for (const invitation of await moveInvitations(change, sql<boolean>`id = ${id}`, ending)) {
    await tellOtherSide(change, invitation, `invitation.${ending}`, change.userId);
  }
}

async function findReceived(change: MemberChange, target: Target) {
  const invitation = await findInvitation(change, target);
  if (invitation.to.id !== change.userId) throw refusal('forbidden');
  return invitation;
}

export async function acceptInvitation(change: MemberChange, target: Target) {
  const invitation = await findReceived(change, target);
  if (invitation.status === 'accepted') return invitation;
  requirePending(invitation);
  if (invitation.full) throw refusal('session_full');
  await end(change, invitation, 'accepted');

  if (invitation.bookingId) {
    const { owner, isOpenSession } = await findBooking(change, invitation.bookingId);
    // A fellow player's invitation is good only while the owner keeps the session open.
    if (invitation.kind === 'session' && !isOpenSession && owner.id !== invitation.from.id)
      throw refusal('session_closed');
    await joinSession(change, invitation.bookingId);
  }
  return findInvitation(change, target);
}

export async function declineInvitation(change: MemberChange, target: Target) {
  const invitation = await findReceived(change, target);
  if (invitation.status === 'declined') return invitation;
  requirePending(invitation);
  await end(change, invitation, 'declined');
  return findInvitation(change, target);
}

/** Once there is a court, players drop out through the booking. Until then this is their way out. */
export async function withdrawInvitation(change: MemberChange, target: Target) {
  const invitation = await findInvitation(change, target);
  if (invitation.status === 'withdrawn') return invitation;
  if (nextStep(invitation, change.now) !== 'bookCourt') {
    if (invitation.from.id !== change.userId) throw refusal('forbidden');
    requirePending(invitation);
  }
  await end(change, invitation, 'withdrawn');
  return findInvitation(change, target);
}
