import type { Generated } from 'kysely';

import type { BetweenMembers, Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    reports: BetweenMembers & {
      id: Generated<string>;
      seq: Generated<number>;
      reason: string;
      closedAt: Instant | null;
    };
  }
}
