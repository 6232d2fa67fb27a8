import { type Expression, type SqlBool, sql } from 'kysely';

import type { NotificationType } from '@/types/notifications';

import type { ClubChange } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { announce } from '../../platform/transactions';
import { notify } from '../notifications';

export const INVITATION_KEYS = ['id', 'fromId', 'toId', 'bookingId', 'startsAt', 'status'] as const;

interface InvitationKeys {
  id: string;
  fromId: string;
  toId: string;
  bookingId: string | null;
  startsAt: string;
}

/** Tells whichever of an invitation's two members did not act. */
export const tellOtherSide = (
  change: ClubChange,
  { id, fromId, toId, bookingId, startsAt }: InvitationKeys,
  type: NotificationType,
  actorId: string,
) =>
  notify(change, [fromId, toId], type, {
    invitationId: id,
    actorId,
    start: startsAt,
    bookingId: bookingId ?? undefined,
  });

/** Refreshes the inviter's phones and every invitee's, since each sees who else plays and what is left. */
export async function announceInvitations(change: ClubChange, changed: InvitationKeys[]) {
  if (changed.length === 0) return;
  const alongside = await change.db
    .selectFrom('invitations')
    .select(['fromId', 'toId'])
    .distinct()
    .where('clubId', '=', change.club.id)
    .where(
      sql<boolean>`(from_id, starts_at) in (select from_id, starts_at from invitations
        where id = any(${changed.map(({ id }) => id)}::uuid[]))`,
    )
    .execute();
  const userIds = new Set(alongside.flatMap(({ fromId, toId }) => [fromId, toId]));
  announce(change, ['invitations'], [...userIds]);
}

/** Moves the club's invitations that match and are still to come. Returns them as they were before. */
export async function moveInvitations(
  change: ClubChange,
  matching: Expression<SqlBool>,
  status: Tables['invitations']['status'],
) {
  const moved = await change.db
    .selectFrom('invitations')
    .select(INVITATION_KEYS)
    .where('clubId', '=', change.club.id)
    .where('startsAt', '>', change.nowIso)
    .where(matching)
    .execute();
  if (moved.length === 0) return moved;
  await change.db
    .updateTable('invitations')
    .set({ status })
    .where(sql<boolean>`id = any(${moved.map(({ id }) => id)}::uuid[])`)
    .execute();
  await announceInvitations(change, moved);
  return moved;
}

/**
 * For a departure or a block by `actorId`: withdraws what is pending, and agreed matches with no court yet.
 * The other side hears only of a match that they were counting on.
 */
export async function withdrawOpenInvitations(
  change: ClubChange,
  between: Expression<SqlBool>,
  actorId: string,
) {
  const isOpen = sql<boolean>`${between} and (status = 'pending' or (status = 'accepted' and booking_id is null))`;
  for (const invitation of await moveInvitations(change, isOpen, 'withdrawn')) {
    if (invitation.status === 'accepted')
      await tellOtherSide(change, invitation, 'invitation.withdrawn', actorId);
  }
}
