import type { ParsedInputOf } from '@/types/endpoint';
import type { memberEndpoints } from '@/types/endpoints/members';

import { approveRequests, changeRole, rejectRequest, requireMembership } from '../features/members';
import { takeOffRoster } from '../features/roster';
import { reportsFor } from '../features/safety';
import type { MemberChange, MemberReading } from '../platform/context';
import { removeMember } from './leaving/leaving';
import { countOf } from '../platform/database/countOf';

type Update = ParsedInputOf<typeof memberEndpoints.update>;

async function changeStatus(change: MemberChange, userId: string, status: NonNullable<Update['status']>) {
  if ((await requireMembership(change, userId)).status === status) return;
  if (status === 'active') await approveRequests(change, { userIds: [userId] });
  if (status === 'left') await removeMember(change, userId);
  if (status === 'rejected') {
    await rejectRequest(change, userId);
    await takeOffRoster(change, userId);
  }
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
