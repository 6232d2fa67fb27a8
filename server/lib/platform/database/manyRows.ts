import { type RawBuilder, sql } from 'kysely';

import type { Db } from './tables';

/** The rows in the answer to a query that gives them as one JSON text. */
export const rowsIn = <Row>([found]: { json: string | null }[]): Row[] => JSON.parse(found?.json ?? '[]');

/**
 * Reads a query's rows as one JSON text, which skips the driver's and Kysely's slow work on each row.
 * So the query must name its columns as they are wanted, and give instants through `isoText`.
 */
export async function manyRows<Row>(db: Db, query: RawBuilder<unknown>) {
  const asText = sql<{ json: string | null }>`select json_agg(found)::text as json from (${query}) as found`;
  return rowsIn<Row>((await asText.execute(db)).rows);
}

/** A column's or an expression's instant as `toISOString` writes it. */
export const isoText = (instant: string | RawBuilder<unknown>) =>
  sql<string>`to_char(${typeof instant === 'string' ? sql.ref(instant) : instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
