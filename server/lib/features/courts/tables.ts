import type { ColumnType, Generated } from 'kysely';

import type { Period } from '@/types/courts';

import type { Instant } from '../../platform/database/columns';

/** A block belongs to a series, or to the event that it holds courts for. */
interface BlockColumns {
  clubId: string;
  seriesId: string | null;
  eventId: string | null;
  startsAt: Instant;
  endsAt: Instant;
  reason: string;
  version: Generated<number>;
}

declare module '../../platform/database/tables' {
  interface Tables {
    /** What belongs together: the dates of something weekly, or the courts of one closure. */
    series: {
      id: Generated<string>;
      clubId: string;
      kind: 'booking' | 'block' | 'weather' | 'event';
      weeklyUntil: string | null;
      /** The bookings that a closure cancelled. Their players hear when it is lifted. */
      cancelledBookingIds: Generated<string[]>;
      createdAt: Instant;
    };
    /** A time as the admin asked for it. The block on `courtIds[n]` has the id `blockIds[n]`. */
    blockTimes: BlockColumns & { id: Generated<string>; courtIds: string[]; blockIds: string[] };
    /** A view of `blockTimes`, with a row for each court. */
    blocks: BlockColumns & { id: string; courtId: string };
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
