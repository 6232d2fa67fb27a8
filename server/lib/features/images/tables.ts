import type { Generated } from 'kysely';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A profile photo has a user and no club; a news picture has a club and no user. */
    images: {
      id: Generated<string>;
      userId: string | null;
      clubId: string | null;
      bytes: Uint8Array;
      createdAt: Instant;
    };
  }
}
