import type { BetweenMembers } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    memberBlocks: BetweenMembers;
  }
}
