import type { Role } from '@/types/clubs';
import type { ParsedInputOf } from '@/types/endpoint';
import type { memberEndpoints } from '@/types/members';

import { audit } from '../features/audit';
import { admit, findMembership, hasOtherAdmin, setMembership } from '../features/members';
import { notify } from '../features/notifications';
import { reportsFor } from '../features/safety';
import type { ClubChange, MemberChange, MemberReading } from '../platform/context';
import { departFromClub } from './leaving/leaving';
import { countOf } from '../platform/database/countOf';
import { refusal } from '../platform/refusal';

type Update = ParsedInputOf<typeof memberEndpoints.update>;

async function requireMembership(change: MemberChange, userId: string) {
  const membership = await findMembership(change, userId);
  if (!membership) throw refusal('not_found');
  return membership;
}

async function changeStatus(change: MemberChange, userId: string, status: NonNullable<Update['status']>) {
  const before = await requireMembership(change, userId);
  if (before.status === status) return;
  if (status === 'left') {
    if (before.status !== 'active') throw refusal('not_active');
    if (!(await hasOtherAdmin(change, userId))) throw refusal('last_admin');
    await departFromClub(change, userId, { turnedAway: userId !== change.userId });
    return audit(change, 'member.removed', { userId });
  }

  if (before.status !== 'pending') throw refusal('not_pending');
  if (status === 'active') await admit(change, userId, change.userId);
  else await setMembership(change, userId, { status, invitedBy: null, turnedAway: true });
  await audit(change, status === 'active' ? 'member.approved' : 'member.rejected', { userId });
}

export async function promote(change: ClubChange & { userId: string }, userId: string) {
  await setMembership(change, userId, { role: 'admin' });
  await notify(change, [userId], 'membership.promoted', { actorId: change.userId });
  await audit(change, 'member.promoted', { userId });
}

async function changeRole(change: MemberChange, userId: string, role: Role) {
  const before = await requireMembership(change, userId);
  if (before.role === role) return;
  if (before.status !== 'active') throw refusal('not_active');
  if (role === 'admin') return promote(change, userId);
  if (!(await hasOtherAdmin(change, userId))) throw refusal('last_admin');
  await setMembership(change, userId, { role });
  await audit(change, 'member.demoted', { userId });
}

export async function updateMember(change: MemberChange, { userId, status, role }: Update) {
  if (status) await changeStatus(change, userId, status);
  if (role) await changeRole(change, userId, role);
  return requireMembership(change, userId);
}

export function countWaiting(reading: MemberReading) {
  const { db, club } = reading;
  const inClub = (table: 'memberships' | 'matches', status: 'pending' | 'disputed') =>
    countOf(db.selectFrom(table).select('status').where('clubId', '=', club.id).where('status', '=', status));
  return db
    .selectNoFrom([
      inClub('memberships', 'pending').as('requests'),
      inClub('matches', 'disputed').as('disputes'),
      countOf(reportsFor(reading).where('closedAt', 'is', null)).as('reports'),
    ])
    .executeTakeFirstOrThrow();
}
