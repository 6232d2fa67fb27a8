import type { Generated } from 'kysely';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    inviteLinks: {
      id: Generated<string>;
      seq: Generated<number>;
      clubId: string;
      createdBy: string;
      token: string;
      approves: boolean;
      uses: Generated<number>;
      createdAt: Instant;
      expiresAt: Instant;
      revokedAt: Instant | null;
    };
  }
}
