import { type Expression, sql } from 'kysely';

/** How many rows a subquery gives, so that several counts share one round trip. */
export const countOf = (rows: Expression<unknown>) => sql<number>`(select count(*) from ${rows} as counted)`;
