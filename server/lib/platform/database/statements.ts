import {
  type PostgresCursor,
  type PostgresPoolClient,
  type PostgresQueryResult,
  type RawBuilder,
  sql,
} from 'kysely';
import type pg from 'pg';

import type { Db } from './tables';

// The default page cost is a spinning disk's, and makes the planner scan whole tables for a day's rows.
export const SESSION_SETTINGS = { timezone: 'UTC', jit: 'off', random_page_cost: '1.1' };

const WITH_NEXT = '/* with the next */';

// A list of varying length makes a new text for each length, and every connection would keep them all.
const PREPARED_MAX = 500;
const PARAMETERS_MAX = 40;

const names = new Map<string, string>();

/** A named statement is parsed once for each connection, and PostgreSQL may keep its plan. */
function nameOf(text: string, values: unknown[]) {
  const isWorthPreparing = values.length > 0 && values.length <= PARAMETERS_MAX;
  if (isWorthPreparing && !names.has(text) && names.size < PREPARED_MAX) names.set(text, `s${names.size}`);
  return names.get(text);
}

/**
 * For a statement in a transaction whose result nobody reads. It shares the round trip of the next one,
 * still runs before it, and makes it throw if it fails.
 */
export async function sendWithNext(db: Db, statement: RawBuilder<unknown>) {
  await sql`${sql.raw(db.isTransaction ? WITH_NEXT : '')} ${statement}`.execute(db);
}

/** Lends Kysely a pipelining client, on which statements are prepared and `sendWithNext` works. */
export function lend(client: pg.Client, release: PostgresPoolClient['release']): PostgresPoolClient {
  const waiting: pg.QueryConfig[] = [];

  async function send(text: string, values: unknown[]) {
    waiting.push({ text, values, name: nameOf(text, values) });
    if (text === 'begin' || text.startsWith(WITH_NEXT)) return { rows: [] };
    const { stream } = client.connection;
    stream.cork();
    const results = waiting.splice(0).map((statement) => client.query(statement));
    stream.uncork();
    return (await Promise.all(results)).at(-1);
  }

  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('Cursors cannot share a pipelined connection.');
    return send(text, [...values]);
  }

  return { query, release };
}
