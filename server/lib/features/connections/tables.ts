import type { BetweenMembers, Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    /** One row a pair. A declined request stays, withdrawn or not, so that the decline goes unnoticed. */
    connections: BetweenMembers & {
      status: 'requested' | 'connected' | 'withdrawn';
      declinedAt: Instant | null;
    };
    /** How much a member sent on the last club-local day on which they sent anything. */
    dailySends: {
      clubId: string;
      userId: string;
      day: string;
      sent: number;
    };
  }
}
