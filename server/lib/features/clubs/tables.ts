import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

import type { OpeningHours, Peak } from '@/types/clubs';
import type { ZoneOffsets } from '@/types/timeZones';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    clubs: {
      id: Generated<string>;
      name: string;
      searchName: string;
      timeZone: string;
      zoneOffsets: ColumnType<ZoneOffsets, string | undefined, string>;
      description: string;
      address: string;
      rules: string;
      slotMinutes: 30 | 60;
      minSlots: number;
      maxSlots: number;
      cancelCutoffHours: number;
      bookAheadDays: number;
      openingHours: Json<OpeningHours>;
      maxUpcomingBookings: Generated<number | null>;
      peak: ColumnType<Peak | null, string | null | undefined, string | null>;
      maxGuests: Generated<number>;
      logoId: Generated<string | null>;
      logoUrl: GeneratedAlways<string | null>;
      createdBy: string;
      createdAt: Instant;
    };
  }
}
