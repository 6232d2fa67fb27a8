import type { Generated } from 'kysely';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A booking has an owner. A block has a series, shared by the blocks that were made in one step. */
    reservations: {
      id: Generated<string>;
      clubId: string;
      courtId: string;
      kind: 'booking' | 'block';
      status: Generated<'confirmed' | 'cancelled'>;
      startsAt: Instant;
      endsAt: Instant;
      version: Generated<number>;
      ownerId: string | null;
      isOpenSession: Generated<boolean>;
      playersNeeded: Generated<number>;
      seriesId: string | null;
      weeklyUntil: string | null;
      /** Why the court is blocked, or why an admin cancelled the booking; `reasonBy` wrote it. */
      reason: string | null;
      reasonBy: string | null;
      createdAt: Instant;
    };
    /** Everyone on a booking but its owner. */
    bookingPlayers: {
      bookingId: string;
      userId: string;
      seq: Generated<number>;
      joinedAt: Instant;
    };
    slotWatches: {
      clubId: string;
      courtId: string;
      userId: string;
      startsAt: Instant;
      endsAt: Instant;
    };
  }
}
