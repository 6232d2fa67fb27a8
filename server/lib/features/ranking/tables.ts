import type { Generated } from 'kysely';

import type { Side } from '@/types/matches';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** The ledger: a row for each confirmed match, in order of confirmation, with arrays by seat. */
    matchRatings: {
      matchId: string;
      seq: Generated<number>;
      clubId: string;
      appliedAt: Instant;
      playerIds: string[];
      winner: Side;
      expectedA: number;
      ratingsBefore: number[];
      kFactors: number[];
      changes: number[];
    };
    /** A view of the ledger with a row for each player's change. */
    ratingReplays: {
      clubId: string;
      afterSeq: number;
      state: string;
    };
    ratingChanges: {
      clubId: string;
      userId: string;
      matchId: string;
      seq: number;
      appliedAt: Instant;
      won: boolean;
      ratingBefore: number;
      expected: number;
      k: number;
      change: number;
      seat: number;
      playerIds: string[];
    };
  }
}
