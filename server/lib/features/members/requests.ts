import { sql } from 'kysely';

import type { MembershipStatus } from '@/types/clubs';

import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { audit, auditEach } from '../audit';
import { markAnswered, notify } from '../notifications';
import { endMembership, findMembership, requireMembership, setMemberships } from './membershipRows';

const closeRequests = (change: ClubChange, userIds: string[]) =>
  markAnswered(
    change,
    'membership.requested',
    userIds.map((actorId) => ({ actorId })),
  );

async function admit(change: ClubChange, userIds: string[], actorId?: string) {
  await setMemberships(change, userIds, {
    status: 'active',
    joinedAt: change.nowIso,
    invitedBy: null,
    joinNote: null,
    turnedAway: false,
  });
  await closeRequests(change, userIds);
  await notify(change, userIds, 'membership.approved', { actorId });
}

export interface Application {
  note?: string;
  shareEmail?: boolean;
  /** Whose invite link they followed. */
  invitedBy?: string;
  /** That link is an admin's, and approves in advance. */
  approved?: boolean;
  /** An admin put their proven address on the roster. */
  listed?: boolean;
}

/** Asks to join. A former member's row is reused, so their rating is waiting for them. */
export async function requestMembership(
  change: ClubChange & { userId: string },
  { note, shareEmail, invitedBy, approved, listed }: Application = {},
): Promise<{ status: MembershipStatus }> {
  const { db, club, userId } = change;
  const before = await findMembership(change, userId);
  if (before?.status === 'active') return { status: 'active' };
  if (!before)
    await db.insertInto('memberships').values({ clubId: club.id, userId, status: 'pending' }).execute();
  await setMemberships(change, [userId], { status: 'pending', invitedBy, joinNote: note, shareEmail });

  // Someone whom an admin turned down or removed needs an admin's word about them, whatever link they hold.
  if (listed || (approved && !before?.turnedAway)) {
    await admit(change, [userId], listed ? userId : invitedBy);
    return { status: 'active' };
  }
  if (before?.status !== 'pending')
    await notify(change, 'admins', 'membership.requested', { actorId: userId });
  return { status: 'pending' };
}

/** Approves those of the requests that still wait. */
export async function approveRequests(change: MemberChange, { userIds }: { userIds: string[] }) {
  const waiting = await change.db
    .selectFrom('memberships')
    .select('userId')
    .where('clubId', '=', change.club.id)
    .where('status', '=', 'pending')
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
  if (waiting.length === 0) throw refusal('not_pending');
  await admit(
    change,
    waiting.map(({ userId }) => userId),
    change.userId,
  );
  await auditEach(change, 'member.approved', waiting);
  return { approved: waiting.length };
}

export async function rejectRequest(change: MemberChange, userId: string) {
  if ((await requireMembership(change, userId)).status !== 'pending') throw refusal('not_pending');
  await endMembership(change, userId, { status: 'rejected', turnedAway: true });
  await closeRequests(change, [userId]);
  await notify(change, [userId], 'membership.rejected');
  await audit(change, 'member.rejected', { userId });
}
