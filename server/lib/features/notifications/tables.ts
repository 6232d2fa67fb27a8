import type { Generated } from 'kysely';

import type { NotificationType } from '@/types/notifications';
import type { References } from '@/types/references';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: {
      id: string;
      seq: Generated<number>;
      userId: string;
      clubId: string;
      type: NotificationType;
      params: Json<References>;
      urgent: boolean;
      awaitsAnswer: boolean;
      /** When its subject is past. */
      pastAt: Instant | null;
      readAt: Instant | null;
      createdAt: Instant;
    };
    /** Notices that have not been handed to the channels yet. */
    unsentNotices: { notificationId: string };
  }
}
