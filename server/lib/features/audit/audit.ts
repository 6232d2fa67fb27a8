import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import {
  type AuditAction,
  AUDITED_FIELDS,
  type AuditedField,
  auditedFieldSchema,
  type FieldChange,
  fieldChangeSchema,
} from '@/types/audit';
import type { PageInput } from '@/types/fields';
import type { References } from '@/types/references';

import type { ClubChange, ClubReading } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { namesOf } from '../references';

type AdminChange = ClubChange & { userId: string };

/** Records that the acting admin did the same to each of several things. */
export async function auditEach(
  change: AdminChange,
  action: AuditAction,
  subjects: References[],
  reason?: string | null,
  changes?: FieldChange[],
) {
  const { db, club, userId, nowIso } = change;
  const params = JSON.stringify(subjects.map((references) => ({ ...references, actorId: userId })));
  await sql`insert into audit_entries (club_id, actor_id, action, params, reason, changes, created_at)
      select ${club.id}, ${userId}, ${action}, params, ${reason || null}, ${changes ? JSON.stringify(changes) : null}, ${nowIso}
      from jsonb_array_elements(${params}) as params`.execute(db);
}

/** Records what the acting admin did. */
export const audit = (
  change: AdminChange,
  action: AuditAction,
  references: References = {},
  reason?: string | null,
) => auditEach(change, action, [references], reason);

type Audited = Partial<Record<AuditedField, unknown>>;

/** Records an edit with the fields that differ. A field that `after` leaves out has not changed. */
export async function auditEdit(
  change: AdminChange,
  action: AuditAction,
  references: References,
  before: Audited,
  after: Audited,
) {
  const changes = auditedFieldSchema.options
    .filter((field) => after[field] !== undefined && !isDeepStrictEqual(before[field], after[field]))
    .map((field) =>
      AUDITED_FIELDS[field] === 'name'
        ? { field }
        : fieldChangeSchema.parse({ field, from: before[field] ?? null, to: after[field] }),
    );
  if (changes.length > 0) await auditEach(change, action, [references], null, changes);
}

export const listAudit = ({ db, club }: ClubReading, page: PageInput) =>
  paginate(
    db
      .selectFrom('auditEntries')
      .select([
        'id',
        'action',
        'params',
        'reason',
        'changes',
        'createdAt',
        namesOf('auditEntries').as('names'),
      ])
      .where('clubId', '=', club.id),
    page,
    { by: ['createdAt', 'seq'], direction: 'desc' },
  );
