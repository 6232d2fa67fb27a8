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
      /** Its players have been warned that it is about to confirm itself. */
      reminded: Generated<boolean>;
      /** What it was played in, if anything. */
      bookingId: string | null;
      agreedMatchId: string | null;
      eventId: string | null;
      rotationId: string | null;
      /** What a result from before agreed matches was filled in from. */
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
    /** The bookings whose players have been asked for a result. */
    resultQuestions: { bookingId: string; askedAt: Instant };
    /** What happened to a match after its recording. The 48 h confirmation and a referral to the admins have no actor. */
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
