import type { Generated } from 'kysely';

import type { MatchFormat, MatchMove, MatchStatus, SetScore, Side } from '@/types/matches';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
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
  }
}
