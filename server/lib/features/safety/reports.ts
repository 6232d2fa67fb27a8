import { sql } from 'kysely';

import type { ParsedInputOf } from '@/types/endpoint';
import type { safetyEndpoints } from '@/types/endpoints/safety';

import type { MemberChange, MemberReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { personOf } from '../../platform/people';
import { notFound } from '../../platform/refusal';
import { audit } from '../audit';
import { countSends, requireOtherMember } from '../connections';
import { otherMembers } from '../members';
import { markAnswered, notify } from '../notifications';

type Input<Name extends keyof typeof safetyEndpoints> = ParsedInputOf<(typeof safetyEndpoints)[Name]>;

const adminsBesides = (reading: MemberReading, userId: string) =>
  otherMembers(reading, userId).select('userId').where('role', '=', 'admin');

/** An admin reads a report about themselves only when there is no other admin to read it. */
export const reportsFor = (reading: MemberReading) =>
  reading.db
    .selectFrom('reports')
    .where('reports.clubId', '=', reading.club.id)
    .where(
      sql<boolean>`(to_id <> ${reading.userId} or not exists ${adminsBesides(reading, reading.userId)})`,
    );

export async function reportMember(change: MemberChange, { userId: otherId, reason }: Input<'report'>) {
  const { db, club, userId, nowIso } = change;
  await requireOtherMember(change, otherId);
  await countSends(change, 1);
  const report = await db
    .insertInto('reports')
    .values({ clubId: club.id, fromId: userId, toId: otherId, reason, createdAt: nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  const admins = (await adminsBesides(change, otherId).execute()).map((admin) => admin.userId);
  const readers = admins.length > 0 ? admins : [otherId];
  const told = readers.filter((readerId) => readerId !== userId);
  await notify(change, told, 'member.reported', { userId: otherId });
  return report;
}

export const listReports = (reading: MemberReading, { closed, ...page }: Input<'reports'>) =>
  paginate(
    reportsFor(reading)
      .select([
        'id',
        'reason',
        'createdAt',
        'closedAt',
        personOf('reports.fromId').as('from'),
        personOf('reports.toId').as('about'),
        sql<boolean>`exists (
          select from memberships where club_id = reports.club_id and user_id = to_id and status = 'active'
        )`.as('stillMember'),
      ])
      .where('closedAt', closed ? 'is not' : 'is', null),
    page,
    { by: ['seq'], direction: 'desc' },
  );

export async function closeReport(change: MemberChange, { reportId }: Input<'closeReport'>) {
  const { closedAt, toId } = await reportsFor(change)
    .select(['closedAt', 'toId'])
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(notFound);
  if (closedAt) return {};
  await change.db
    .updateTable('reports')
    .set({ closedAt: change.nowIso })
    .where('id', '=', reportId)
    .execute();
  await markAnswered(change, 'member.reported', { userId: toId });
  // The entry names nobody, since a reported admin reads the audit log too.
  await audit(change, 'report.closed');
  return {};
}
