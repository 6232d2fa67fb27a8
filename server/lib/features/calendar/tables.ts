import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    calendarFeeds: { userId: string; token: string; createdAt: Instant };
  }
}
