import { sql, type Updateable } from 'kysely';

import type { ClubChange, ClubReading, SignedIn } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { refusal } from '../../platform/refusal';
import { reviewAccess } from '../../platform/transactions';

export const findMembership = ({ db, club }: ClubReading, userId: string) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('clubId', '=', club.id)
    .where('userId', '=', userId)
    .executeTakeFirst();

export async function requireMembership(reading: ClubReading, userId: string) {
  const membership = await findMembership(reading, userId);
  if (!membership) throw refusal('not_found');
  return membership;
}

/** The club's active members other than `userId`. */
export const otherMembers = ({ db, club }: ClubReading, userId: string) =>
  db
    .selectFrom('memberships')
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .where('userId', '<>', userId);

type MembershipFields = Pick<
  Updateable<Tables['memberships']>,
  'status' | 'role' | 'joinedAt' | 'invitedBy' | 'turnedAway' | 'joinNote' | 'shareEmail'
>;

/** The one way to change a status or role, so that sockets and the ladder always follow. */
export async function setMemberships(
  change: ClubChange,
  userIds: readonly string[],
  fields: MembershipFields,
) {
  await change.db
    .updateTable('memberships')
    .set(fields)
    .where('clubId', '=', change.club.id)
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
  for (const userId of userIds) reviewAccess(change, userId);
  const movesLadder = fields.status === 'active' || fields.status === 'left';
  if (movesLadder) change.publish({ type: 'ranking.changed' });
}

/** Ends a membership or a request for one. The rating stays in the row, in case they come back. */
export const endMembership = (
  change: ClubChange,
  userId: string,
  fields: Pick<MembershipFields, 'status' | 'turnedAway'> = {},
) =>
  setMemberships(change, [userId], {
    status: 'left',
    role: 'member',
    invitedBy: null,
    joinNote: null,
    shareEmail: false,
    ...fields,
  });

export async function shareAddress(change: ClubChange & SignedIn, { shareEmail }: { shareEmail: boolean }) {
  const { status } = await requireMembership(change, change.userId);
  if (status !== 'active' && status !== 'pending') throw refusal('not_a_member');
  await setMemberships(change, [change.userId], { shareEmail });
  return { shareEmail };
}
