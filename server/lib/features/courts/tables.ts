import type { ColumnType, Generated } from 'kysely';

import type { Period } from '@/types/courts';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** What belongs together: the dates of something weekly, or the courts of one closure. */
    series: {
      id: Generated<string>;
      clubId: string;
      kind: 'booking' | 'block' | 'weather' | 'event';
      weeklyUntil: string | null;
      createdAt: Instant;
    };
    courts: {
      id: Generated<string>;
      seq: Generated<number>;
      clubId: string;
      name: string;
      surface: string | null;
      active: Generated<boolean>;
      indoor: Generated<boolean>;
      hours: ColumnType<Period[], string | undefined, string>;
    };
  }
}
