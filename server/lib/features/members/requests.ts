import type { MembershipStatus } from '@/types/clubs';

import type { ClubChange } from '../../platform/context';
import { notify } from '../notifications';
import { findMembership, setMembership } from './membershipRows';

export async function admit(change: ClubChange, userId: string, adminId?: string) {
  await setMembership(change, userId, {
    status: 'active',
    joinedAt: change.nowIso,
    invitedBy: null,
    turnedAway: false,
  });
  await notify(change, [userId], 'membership.approved', { actorId: adminId });
}

interface Introduction {
  invitedBy?: string;
  /** An admin's link that approves in advance. */
  approved?: boolean;
}

/** Asks to join. A former member's row is reused, so their rating is waiting for them. */
export async function requestMembership(
  change: ClubChange & { userId: string },
  { invitedBy, approved }: Introduction = {},
): Promise<{ status: MembershipStatus }> {
  const { db, club, userId } = change;
  const before = await findMembership(change, userId);
  if (before?.status === 'active') return { status: 'active' };
  if (!before)
    await db.insertInto('memberships').values({ clubId: club.id, userId, status: 'pending' }).execute();

  // Someone whom an admin turned down or removed needs an admin's own word, whatever link they hold.
  if (approved && !before?.turnedAway) {
    await admit(change, userId, invitedBy);
    return { status: 'active' };
  }
  await setMembership(change, userId, { status: 'pending', invitedBy });
  if (before?.status !== 'pending')
    await notify(change, 'admins', 'membership.requested', { actorId: userId });
  return { status: 'pending' };
}
