import type { Generated } from 'kysely';

import type { Invitation } from '@/types/invitations';

import type { BetweenMembers, Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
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
  }
}
