import { sql } from 'kysely';

import { freePlaces } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';
import type { ParsedInputOf } from '@/types/endpoint';
import type { invitationEndpoints } from '@/types/endpoints/invitations';
import type { Invitation } from '@/types/invitations';
import type { NotificationType } from '@/types/notifications';

import { rivalsOf } from './agreedMatchRows';
import { findGame, type Game, isTo, playerIdsOf, referencesOf } from './games';
import { findInvitation } from './invitationRows';
import { addPlayers, dropPlayer, settleGame } from './lineUp';
import { putOnStandby } from './standby';
import { closeQuestions, endInvitations, hasIdOf, IS_PENDING, tellInvitees } from './status';
import { tickTimes } from './times';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { joinSession } from '../booking';
import { notify } from '../notifications';

type Target = { invitationId: string };

const WHY_NOT_PENDING = {
  accepted: 'invitation_answered',
  declined: 'invitation_answered',
  withdrawn: 'invitation_withdrawn',
  expired: 'invitation_expired',
} as const;

function requirePending({ status }: Invitation) {
  if (status !== 'pending') throw refusal(WHY_NOT_PENDING[status]);
}

async function findReceived(change: MemberChange, target: Target) {
  const invitation = await findInvitation(change, target);
  if (invitation.to.id !== change.userId) throw refusal('forbidden');
  return invitation;
}

/** The inviter hears the answer, or in their place the organiser, once the inviter has dropped out. */
function askerOf(game: Game, { from }: Invitation) {
  const playerIds = playerIdsOf(game);
  return playerIds.includes(from.id) ? from.id : (playerIds[0] ?? from.id);
}

const tellAsker = (change: MemberChange, game: Game, invitation: Invitation, type: NotificationType) =>
  notify(change, [askerOf(game, invitation)], type, {
    ...referencesOf(game, change.userId),
    invitationId: invitation.id,
  });

/**
 * Members who invite each other for the same time must not end up in two copies of one match.
 * So the caller's other matches then share no player with this one, and stop asking its players.
 */
async function ruleOutCopies(change: MemberChange, game: Game) {
  const playerIds = playerIdsOf(game);
  for (const { match, shared } of await rivalsOf(change, game.start, playerIds)) {
    if (shared) throw refusal('already_playing_with', { name: shared.displayName });
    const asksThem = sql<boolean>`${isTo(match)} and ${IS_PENDING} and to_id = any(${playerIds}::uuid[])`;
    await endInvitations(change, asksThem, 'withdrawn');
  }
}

async function takePlace(change: MemberChange, game: Game, invitation: Invitation) {
  const invitedBy = askerOf(game, invitation);
  if (game.agreedMatchId) await ruleOutCopies(change, game);
  await tellAsker(change, game, invitation, 'invitation.accepted');
  if (game.booking) await joinSession(change, game.booking.id, { invitedBy });
  else if (game.agreedMatchId) {
    await addPlayers(change, game.agreedMatchId, [change.userId]);
    const othersIds = playerIdsOf(game).filter((id) => id !== invitedBy);
    await notify(change, othersIds, 'agreedMatch.joined', referencesOf(game, change.userId));
  }
  await settleGame(change, invitation);
}

/** Returns its refusal and doesn't throw it, so that the place in line is kept. */
async function joinStandby(change: MemberChange, game: Game, invitation: Invitation) {
  if (invitation.standby === null) {
    await putOnStandby(change, game, invitation.id);
    await tellAsker(change, game, invitation, 'invitation.standby');
  }
  const { standby } = await findInvitation(change, { invitationId: invitation.id });
  return refusal('session_full', { standby });
}

export async function acceptInvitation(
  change: MemberChange,
  { starts, ...target }: ParsedInputOf<typeof invitationEndpoints.accept>,
) {
  const invitation = await findReceived(change, target);
  if (invitation.status === 'accepted') return invitation;
  requirePending(invitation);
  const game = await findGame(change, invitation);
  const { booking, agreedMatchId } = game;
  await closeQuestions(change, [{ id: invitation.id, toId: change.userId }]);

  if (game.offeredTimes.length > 0) await tickTimes(change, game, invitation.id, starts ?? []);
  else {
    if (starts && !starts.includes(game.start)) throw refusal('time_changed');
    // A fellow player's invitation to a session is good only while the owner keeps it open.
    if (!agreedMatchId && !booking?.isOpenSession && booking?.owner.id !== invitation.from.id)
      throw refusal('session_closed');
    if (freePlaces(game) === 0) return joinStandby(change, game, invitation);
    await takePlace(change, game, invitation);
  }
  return findInvitation(change, target);
}

export async function declineInvitation(change: MemberChange, target: Target) {
  const invitation = await findReceived(change, target);
  if (invitation.status === 'declined') return invitation;
  requirePending(invitation);
  await endInvitations(change, hasIdOf([invitation]), 'declined');
  await tellAsker(change, await settleGame(change, invitation), invitation, 'invitation.declined');
  return findInvitation(change, target);
}

/** Takes back a pending invitation. Until there is a court, either side may also end an accepted one. */
export async function withdrawInvitation(change: MemberChange, target: Target) {
  const { userId, now } = change;
  const invitation = await findInvitation(change, target);
  if (invitation.status === 'withdrawn') return invitation;
  const game = await findGame(change, invitation);

  if (invitation.status === 'accepted' && !game.booking && !hasPassed(game.start, now)) {
    if (!playerIdsOf(game).includes(userId)) throw refusal('forbidden');
    await dropPlayer(change, game, invitation.to.id, userId);
  } else {
    if (invitation.from.id !== userId) throw refusal('forbidden');
    requirePending(invitation);
    const withdrawn = await endInvitations(change, hasIdOf([invitation]), 'withdrawn');
    await tellInvitees(change, game, withdrawn, 'invitation.withdrawn', { actorId: userId });
    await settleGame(change, invitation);
  }
  return findInvitation(change, target);
}
