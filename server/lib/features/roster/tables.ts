import type { Generated } from 'kysely';

import type { Level } from '@/types/people';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    rosterEntries: {
      id: Generated<string>;
      clubId: string;
      email: string;
      addressDigest: string;
      name: string;
      searchName: string;
      level: Level | null;
      rating: number | null;
      /** Who claimed it. A claimed entry stays for as long as they are a member. */
      userId: string | null;
      addedBy: string;
      /** Set while a mail waits for room under the daily caps. */
      mailAskedBy: string | null;
      mails: Generated<number>;
      expiresAt: Instant;
    };
    rosterMails: { clubId: string; senderId: string; addressDigest: string | null; queuedAt: Instant };
    /** Addresses that want no roster mail from any club. */
    rosterRefusals: { addressDigest: string };
  }
}
