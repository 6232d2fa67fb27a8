import type { Generated } from 'kysely';

import type { DevicePlatform } from '@/types/devices';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A phone belongs to a sign-in, and so to that sign-in's user. */
    devices: {
      id: Generated<string>;
      sessionId: string;
      token: string;
      platform: DevicePlatform;
      registeredAt: Instant;
    };
    claimedPushes: {
      id: Generated<string>;
      deviceId: string;
      notificationId: string;
      claimedAt: Instant;
    };
    sentReminders: {
      userId: string;
      subjectId: string;
      clubId: string;
      startsAt: Instant;
    };
  }
}
