import type { Generated } from 'kysely';

import type { Invitation } from '@/types/invitations';
import type { MatchFormat } from '@/types/matches';

import type { BetweenMembers, Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** It is off once its booking is cancelled. While times are on offer, `startsAt` is the last of them. */
    agreedMatches: {
      id: Generated<string>;
      clubId: string;
      format: MatchFormat;
      startsAt: Instant;
      bookingId: string | null;
      createdAt: Instant;
    };
    /** Who is in while a match has no court, its organiser first. From then on its booking holds them. */
    agreedMatchPlayers: {
      agreedMatchId: string;
      clubId: string;
      userId: string;
      seq: Generated<number>;
      joinedAt: Instant;
    };
    /** A match has these until its time is fixed. */
    offeredTimes: {
      id: Generated<string>;
      agreedMatchId: string;
      clubId: string;
      startsAt: Instant;
      /** Ids of invitations, in the order of their answers. */
      tickedBy: Generated<string[]>;
    };
    /** `bookingId` and `startsAt` follow the game, so that lists and expiry need no join. */
    invitations: BetweenMembers & {
      id: Generated<string>;
      seq: Generated<number>;
      kind: Invitation['kind'];
      status: Exclude<Invitation['status'], 'expired'>;
      agreedMatchId: string | null;
      bookingId: string | null;
      format: Invitation['format'];
      startsAt: Instant;
      note: string;
      /** Orders a game's pending invitations that were accepted too late. */
      standbySeq: number | null;
      placeOfferedAt: Instant | null;
      nudgedAt: Instant | null;
    };
  }
}
