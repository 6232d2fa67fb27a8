import type { Generated } from 'kysely';

import type { OpeningHours } from '@/types/clubs';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    clubs: {
      id: Generated<string>;
      name: string;
      searchName: string;
      timeZone: string;
      description: string;
      address: string;
      rules: string;
      slotMinutes: 30 | 60;
      minSlots: number;
      maxSlots: number;
      cancelCutoffHours: number;
      bookAheadDays: number;
      openingHours: Json<OpeningHours>;
      createdBy: string;
      createdAt: Instant;
    };
  }
}
