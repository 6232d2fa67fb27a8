import type { ColumnType, Generated } from 'kysely';

import type { NotificationPrefs } from '@/types/notifications';
import type { Division, Language, Level } from '@/types/people';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A deleted account keeps its row, with every personal column null or back at its default. */
    users: {
      id: Generated<string>;
      email: string | null;
      emailProvenAt: Instant | null;
      passwordHash: string | null;
      displayName: string;
      searchName: string;
      photoId: string | null;
      level: Generated<Level>;
      division: Division | null;
      language: Generated<Language>;
      invitesFromConnectionsOnly: Generated<boolean>;
      mutedNotifications: ColumnType<
        (keyof NotificationPrefs)[],
        (keyof NotificationPrefs)[] | undefined,
        (keyof NotificationPrefs)[]
      >;
      /** A fingerprint of the network from which they last signed in. */
      lastNetwork: string | null;
      createdAt: Instant;
      deletionRequestedAt: Instant | null;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      method: 'password' | 'code';
      createdAt: Instant;
      expiresAt: Instant;
    };
    signInCodes: {
      email: string;
      codeHash: string;
      /** Wrong tries from the network where the member last signed in, and from anywhere else. */
      familiarTries: number;
      tries: number;
      expiresAt: Instant;
    };
    countedTries: {
      /** A fingerprint of the address, account or network that is protected or limited. */
      subject: string;
      counter: string;
      tries: number;
      expiresAt: Instant;
    };
  }
}
