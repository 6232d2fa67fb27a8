import type { Generated } from 'kysely';

import type { DevicePlatform, SubscriptionKeys } from '@/types/devices';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A phone or a browser belongs to a sign-in, and so to that sign-in's user. */
    devices: {
      id: Generated<string>;
      sessionId: string;
      /** For a browser, the address of its subscription. */
      token: string;
      platform: DevicePlatform;
      keys: Json<SubscriptionKeys> | null;
      sandbox: Generated<boolean>;
      registeredAt: Instant;
      /** When a push was last tried, and how that went. */
      pushedAt: Instant | null;
      pushFailed: Generated<boolean>;
    };
    /** The server's one VAPID key pair. A new one would end every subscription, so it lives with the data. */
    pushKeys: { isCurrent: Generated<boolean>; publicKey: string; privateKey: string };
    /** A notice on its way to one device or mailbox. Claiming it moves `dueAt`, and a receipt removes it. */
    deliveries: {
      id: Generated<string>;
      channel: 'browser' | 'gateway' | 'mail';
      notificationId: string;
      userId: string;
      deviceId: string | null;
      urgent: boolean;
      attempts: Generated<number>;
      dueAt: Instant;
      expiresAt: Instant;
    };
    sentReminders: {
      userId: string;
      subjectId: string;
      clubId: string;
      startsAt: Instant;
    };
  }
}
