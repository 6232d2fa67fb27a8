import type { Generated } from 'kysely';

import type { Level } from '@/types/people';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** The bookings. */
    reservations: {
      id: Generated<string>;
      clubId: string;
      courtId: string;
      kind: Generated<'booking'>;
      status: Generated<'confirmed' | 'cancelled'>;
      startsAt: Instant;
      endsAt: Instant;
      version: Generated<number>;
      ownerId: string;
      isOpenSession: Generated<boolean>;
      playersNeeded: Generated<number>;
      guestCount: Generated<number>;
      /** Null once they are erased. The guests keep their places. */
      guestNames: string[] | null;
      level: Level | null;
      note: string | null;
      byAdmin: Generated<boolean>;
      /** When its start last changed. */
      movedAt: Instant | null;
      opensDayBefore: Generated<boolean>;
      seriesId: string | null;
      /** Which week of its series it was made for, from 0. A move doesn't change it. */
      seriesWeek: number | null;
      awaitsRegulars: Generated<boolean>;
      /** Why an admin cancelled it; `reasonBy` wrote it. */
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
    /** Players whom the owner took off, and who need an invitation to come back. */
    bookingRemovals: { bookingId: string; userId: string };
    seriesRegulars: { seriesId: string; userId: string };
    slotWatches: {
      clubId: string;
      courtId: string;
      userId: string;
      startsAt: Instant;
      endsAt: Instant;
      /** The member has heard of a free place in the session there, and now waits only for the court. */
      toldOfPlace: Generated<boolean>;
    };
  }
}
