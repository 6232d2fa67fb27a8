import type { Generated } from 'kysely';

import type { Invitation } from '@/types/invitations';

import type { Instant } from './columns';

/** Something that one member of a club did towards another. */
interface BetweenMembers {
  clubId: string;
  fromId: string;
  toId: string;
  createdAt: Instant;
}

export interface SocialTables {
  /** One row a pair. A declined request stays, withdrawn or not, so that the decline goes unnoticed. */
  connections: BetweenMembers & {
    status: 'requested' | 'connected' | 'withdrawn';
    declinedAt: Instant | null;
  };
  memberBlocks: BetweenMembers;
  /** Invitations without a booking that share an inviter and a start make up one proposed match. */
  invitations: BetweenMembers & {
    id: Generated<string>;
    seq: Generated<number>;
    kind: Invitation['kind'];
    status: Exclude<Invitation['status'], 'expired'>;
    bookingId: string | null;
    format: Invitation['format'];
    startsAt: Instant;
    note: string;
  };
  inviteLinks: {
    id: Generated<string>;
    seq: Generated<number>;
    clubId: string;
    createdBy: string;
    token: string;
    approves: boolean;
    uses: Generated<number>;
    createdAt: Instant;
    expiresAt: Instant;
    revokedAt: Instant | null;
  };
  reports: BetweenMembers & {
    id: Generated<string>;
    seq: Generated<number>;
    reason: string;
    closedAt: Instant | null;
  };
  /** How much a member sent on the last club-local day on which they sent anything. */
  dailySends: {
    clubId: string;
    userId: string;
    day: string;
    sent: number;
  };
}
