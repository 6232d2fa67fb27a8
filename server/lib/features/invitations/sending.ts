import { dayOf, daysBetween } from '@/lib/rules/clubTime';
import { mayInviteTo } from '@/lib/rules/invitations';
import { everyoneOn, lineUpProblem } from '@/lib/rules/openSessions';
import { hasPassed } from '@/lib/rules/ranges';
import type { OccasionInput } from '@/types/invitations';
import type { Person } from '@/types/people';

import type { MemberChange } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';
import { findBooking } from '../booking';
import { requireInvitable } from '../connections';
import { blockedIds } from '../relations';
import { announceInvitations, INVITATION_KEYS, tellOtherSide } from './status';

/** When the game is, and who cannot be invited to it. */
interface Game {
  startsAt: string;
  playing: string[];
  invited: string[];
  /** Those who could not join the owner's booking, although the inviter may invite them elsewhere. */
  unwelcome: string[];
}

async function gameOnBooking(
  change: MemberChange,
  bookingId: string,
  kind: OccasionInput['kind'],
): Promise<Game> {
  const { db, club, userId, now } = change;
  const booking = await findBooking(change, bookingId);
  if (!mayInviteTo(booking, userId, kind)) throw refusal('forbidden');
  const over = lineUpProblem(booking, now);
  if (over) throw new Refusal(over);
  const pending = await db
    .selectFrom('invitations')
    .select('toId')
    .where((where) => where.and({ bookingId, status: 'pending' }))
    .execute();
  return {
    startsAt: booking.start,
    playing: everyoneOn(booking),
    invited: pending.map(({ toId }) => toId),
    unwelcome: await blockedIds(db, club.id, booking.owner.id),
  };
}

async function proposedGame(
  change: MemberChange,
  startsAt: string,
  format: OccasionInput['format'],
): Promise<Game> {
  const { db, club, userId, now } = change;
  const field = 'proposedAt';
  if (hasPassed(startsAt, now)) throw refusal('invitation_in_past', { field });
  if (daysBetween(dayOf(now, club.timeZone), dayOf(startsAt, club.timeZone)) > club.bookAheadDays)
    throw refusal('invitation_too_far', { field, days: club.bookAheadDays });

  const standing = await db
    .selectFrom('invitations')
    .select(['toId', 'status', 'format'])
    .where((where) => where.and({ clubId: club.id, fromId: userId, startsAt }))
    .where('bookingId', 'is', null)
    .where('status', 'in', ['pending', 'accepted'])
    .execute();
  if (standing.some((invitation) => invitation.format !== format))
    throw refusal('invitation_other_format', { field: 'format' });
  const invitees = (status: string) =>
    standing.filter((row) => row.status === status).map(({ toId }) => toId);
  return { startsAt, playing: invitees('accepted'), invited: invitees('pending'), unwelcome: [] };
}

function gameOf(change: MemberChange, { kind, bookingId, proposedAt, format }: OccasionInput) {
  if (kind === 'session' && !bookingId) throw refusal('invitation_needs_booking', { field: 'bookingId' });
  if (bookingId && !proposedAt) return gameOnBooking(change, bookingId, kind);
  if (proposedAt && !bookingId) return proposedGame(change, proposedAt, format);
  throw refusal('invitation_needs_time', { field: 'bookingId' });
}

function requireRoomFor({ id, displayName: name }: Person, game: Game) {
  if (game.playing.includes(id)) throw refusal('invitee_playing', { name });
  if (game.unwelcome.includes(id)) throw refusal('cannot_invite', { name });
  if (game.invited.includes(id)) throw refusal('already_invited', { name });
}

/** Invites all of these members or none, and returns the invitations' ids. */
export async function sendInvitations(change: MemberChange, userIds: string[], occasion: OccasionInput) {
  const { db, club, userId, nowIso } = change;
  const game = await gameOf(change, occasion);
  const inviteeIds = [...new Set(userIds)];
  for (const invitee of await requireInvitable(change, inviteeIds)) requireRoomFor(invitee, game);

  const sent = await db
    .insertInto('invitations')
    .values(
      inviteeIds.map((toId) => ({
        clubId: club.id,
        kind: occasion.kind,
        status: 'pending' as const,
        fromId: userId,
        toId,
        bookingId: occasion.bookingId,
        format: occasion.kind === 'match' ? occasion.format : null,
        startsAt: game.startsAt,
        note: occasion.note,
        createdAt: nowIso,
      })),
    )
    .returning(INVITATION_KEYS)
    .execute();
  for (const invitation of sent) await tellOtherSide(change, invitation, 'invitation.received', userId);
  await announceInvitations(change, sent);
  return sent.map(({ id }) => id);
}
