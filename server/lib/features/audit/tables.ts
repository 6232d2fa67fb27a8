import type { ColumnType, Generated } from 'kysely';

import type { AuditAction, FieldChange } from '@/types/audit';
import type { References } from '@/types/references';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    auditEntries: {
      id: Generated<string>;
      seq: Generated<number>;
      clubId: string;
      actorId: string;
      action: AuditAction;
      params: Json<References>;
      reason: string | null;
      changes: ColumnType<FieldChange[] | null, string | undefined, string | null>;
      createdAt: Instant;
    };
  }
}
