import type { Generated } from 'kysely';

import type { MatchFormat, MatchMove, MatchStatus, SetScore, Side } from '@/types/matches';

import type { Instant, Json } from './columns';

export interface MatchTables {
  matches: {
    id: Generated<string>;
    seq: Generated<number>;
    clubId: string;
    format: MatchFormat;
    sets: Json<SetScore[]>;
    winner: Side;
    status: MatchStatus;
    playedAt: Instant;
    recordedBy: string;
    recordedAt: Instant;
    confirmsAt: Instant;
    /** The booking and the invitation that the result was filled in from, if any. */
    bookingId: string | null;
    invitationId: string | null;
  };
  /** Seats count from 1, side A first. The last three columns repeat the match's, to index a player's history. */
  matchPlayers: {
    matchId: string;
    seat: number;
    side: Side;
    userId: string;
    clubId: string;
    playedAt: Instant;
    matchSeq: number;
  };
  /** What happened to a match after its recording. The 48 h confirmation has no actor. */
  matchSteps: {
    matchId: string;
    seq: Generated<number>;
    move: MatchMove;
    actorId: string | null;
    reason: string | null;
    createdAt: Instant;
  };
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
