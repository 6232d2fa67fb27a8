import { type RawBuilder, sql } from 'kysely';

import type { Db } from './tables';

/** A query that gives all the rows of another as one JSON text, for `rowsIn`. */
export const asJsonText = (query: RawBuilder<unknown>) =>
  sql<{ json: string | null }>`select json_agg(found)::text as json from (${query}) as found`;

export const rowsIn = <Row>([found]: { json: string | null }[]): Row[] => JSON.parse(found?.json ?? '[]');

/**
 * Reads a query's rows as one JSON text, which skips the driver's and Kysely's slow work on each row.
 * So the query must name its columns as they are wanted, and give instants through `isoText`.
 */
export const manyRows = async <Row>(db: Db, query: RawBuilder<unknown>) =>
  rowsIn<Row>((await asJsonText(query).execute(db)).rows);

/** A column's or an expression's instant as `toISOString` writes it. */
export const isoText = (instant: string | RawBuilder<unknown>) =>
  sql<string>`to_char(${typeof instant === 'string' ? sql.ref(instant) : instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
