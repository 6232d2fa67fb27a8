import type { Kysely } from 'kysely';

import type { Instant } from './columns';

/** Each feature adds its own in its `tables.ts`. Tables and columns are snake_case in SQL and camelCase here. */
export interface Tables {
  idempotentReplies: {
    userId: string;
    key: string;
    requestHash: string;
    reply: string;
    createdAt: Instant;
  };
}

/** The query builder, or a transaction of it. */
export type Db = Kysely<Tables>;
