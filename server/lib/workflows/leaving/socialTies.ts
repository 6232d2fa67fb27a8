import { withdrawOpenInvitations } from '../../features/invitations';
import { involves } from '../../features/relations';
import type { ClubChange } from '../../platform/context';
import { announce } from '../../platform/transactions';

/** Blocks and reports stay, so that leaving and joining again shakes off neither. */
export async function releaseSocialTies(change: ClubChange, userId: string) {
  const { db, club, nowIso } = change;
  await withdrawOpenInvitations(change, involves(userId), userId);
  await db.deleteFrom('connections').where('clubId', '=', club.id).where(involves(userId)).execute();
  await db
    .updateTable('inviteLinks')
    .set({ revokedAt: nowIso })
    .where((where) => where.and({ clubId: club.id, createdBy: userId }))
    .where('revokedAt', 'is', null)
    .execute();
  announce(change, ['connections', 'invitations', 'inviteLinks']);
}
