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
      readAt: Instant | null;
      createdAt: Instant;
    };
  }
}
