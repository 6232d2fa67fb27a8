import { sql } from 'kysely';

import type { Role } from '@/types/clubs';
import type { ClubDeparture } from '@/types/departure';

import type { ClubChange, ClubReading } from '../../platform/context';
import { isoText, manyRows } from '../../platform/database/manyRows';
import { imageUrlOf } from '../../platform/people';
import { refusal } from '../../platform/refusal';
import { audit } from '../audit';
import { dropAdminNotices, notify } from '../notifications';
import { findMembership, otherMembers, requireMembership, setMemberships } from './membershipRows';

type ActorsChange = ClubChange & { userId: string };

/** What becomes of a club when this member goes. */
export async function outcomeWithout(
  reading: ClubReading,
  userId: string,
): Promise<ClubDeparture['outcome']> {
  if ((await findMembership(reading, userId))?.role !== 'admin') return 'carriesOn';
  const { hasAdmin } = await otherMembers(reading, userId)
    .select(sql<boolean | null>`bool_or(role = 'admin')`.as('hasAdmin'))
    .executeTakeFirstOrThrow();
  if (hasAdmin === null) return 'closes';
  return hasAdmin ? 'carriesOn' : 'needsSuccessor';
}

/** Who could take over from a last admin, longest-standing first. */
export const successorsOf = ({ db, club }: ClubReading, userId: string) =>
  manyRows<ClubDeparture['successors'][number]>(
    db,
    sql`select id, display_name as "displayName", ${imageUrlOf('photoId')} as "photoUrl",
        ${isoText('joinedAt')} as "joinedAt", level, rating
      from memberships join users on users.id = user_id
      where club_id = ${club.id} and status = 'active' and user_id <> ${userId} order by joined_at, user_id`,
  );

export async function requireOtherAdmin(reading: ClubReading, userId: string) {
  if ((await outcomeWithout(reading, userId)) !== 'carriesOn')
    throw refusal('last_admin', { clubId: reading.club.id });
}

export async function changeRole(change: ActorsChange, userId: string, role: Role) {
  const before = await requireMembership(change, userId);
  if (before.role === role) return;
  if (before.status !== 'active') throw refusal('not_active');
  if (role === 'member') {
    await requireOtherAdmin(change, userId);
    await dropAdminNotices(change, userId);
  }
  const done = role === 'admin' ? 'promoted' : 'demoted';
  await setMemberships(change, [userId], { role });
  await notify(change, [userId], `membership.${done}`, { actorId: change.userId });
  await audit(change, `member.${done}`, { userId });
}

/** Makes sure that the club has an admin once the acting member has gone, by promoting the one that they name. */
export async function handOver(change: ActorsChange, successorId?: string) {
  const { club, userId } = change;
  if (!successorId || (await outcomeWithout(change, userId)) !== 'needsSuccessor')
    return requireOtherAdmin(change, userId);
  if (successorId === userId || (await findMembership(change, successorId))?.status !== 'active')
    throw refusal('bad_successor', { clubId: club.id });
  await changeRole(change, successorId, 'admin');
}
