import type { AuditAction } from '@/types/audit';
import type { PageInput } from '@/types/fields';
import type { References } from '@/types/references';

import type { ClubChange, ClubReading } from '../context';
import { paginate } from '../paging';
import { namesOf } from '../references';

/** Records what the acting admin did. */
export async function audit(
  { db, club, userId, nowIso }: ClubChange & { userId: string },
  action: AuditAction,
  references: References = {},
  reason?: string | null,
) {
  const params = JSON.stringify({ ...references, actorId: userId });
  await db
    .insertInto('auditEntries')
    .values({ clubId: club.id, actorId: userId, action, params, reason: reason || null, createdAt: nowIso })
    .execute();
}

export const listAudit = ({ db, club }: ClubReading, page: PageInput) =>
  paginate(
    db
      .selectFrom('auditEntries')
      .select(['id', 'action', 'params', 'reason', 'createdAt', namesOf('auditEntries').as('names')])
      .where('clubId', '=', club.id),
    page,
    { by: ['createdAt', 'seq'], direction: 'desc' },
  );
