import type { Generated } from 'kysely';

import type { TeamMemberStatus } from '@/types/teams';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    teams: {
      id: Generated<string>;
      clubId: string;
      name: string;
      captainId: string;
      createdAt: Instant;
    };
    /** The captain, the members and those invited. */
    teamMembers: {
      teamId: string;
      userId: string;
      /** Drawn afresh on accepting, so it orders the members by how long they have stood. */
      seq: Generated<number>;
      status: TeamMemberStatus;
    };
  }
}
