import type { Generated } from 'kysely';

import type { MembershipStatus, Role } from '@/types/clubs';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    memberships: {
      clubId: string;
      userId: string;
      role: Generated<Role>;
      status: MembershipStatus;
      rating: Generated<number>;
      ratedMatches: Generated<number>;
      wins: Generated<number>;
      losses: Generated<number>;
      lastChange: Generated<number>;
      lastRatedAt: Instant | null;
      invitedBy: string | null;
      /** An admin rejected or removed them, and none has approved them since. */
      turnedAway: Generated<boolean>;
      /** Their words to the admins, until the request is answered. */
      joinNote: string | null;
      shareEmail: Generated<boolean>;
      startingRating: Generated<number>;
      joinedAt: Instant | null;
    };
  }
}
