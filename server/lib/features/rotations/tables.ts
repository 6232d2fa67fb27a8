import type { Generated } from 'kysely';

import type { SetScore } from '@/types/matches';
import type { Presence } from '@/types/rotations';

import type { Instant, Json } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    rotations: {
      id: Generated<string>;
      clubId: string;
      startedBy: string;
      startedAt: Instant;
      /** It has expired, and its unplayed games have been dropped. */
      closed: Generated<boolean>;
      courts: number;
      rated: boolean;
      /** Partners repeat only from one pass to another. */
      pass: Generated<number>;
      bookingId: string | null;
      agreedMatchId: string | null;
      eventId: string | null;
    };
    /** A member, whose player id is their user id, or the guest of the member who added them. */
    rotationPlayers: {
      rotationId: string;
      playerId: string;
      seq: Generated<number>;
      userId: string | null;
      guestName: string | null;
      guestOf: string | null;
      presence: Generated<Presence>;
      /** They have had their one notice of this rotation. */
      told: Generated<boolean>;
    };
    rotationGames: {
      id: Generated<string>;
      rotationId: string;
      pass: number;
      round: number;
      court: number;
      /** By seat, side A first. */
      playerIds: string[];
      sets: Json<SetScore[]> | null;
      enteredBy: string | null;
      /** A different score, which was replaced by someone who had not seen it. */
      otherSets: Json<SetScore[]> | null;
      otherEnteredBy: string | null;
      matchId: string | null;
    };
  }
}
