import { sql } from 'kysely';
import { expect } from 'vitest';

const waiting = sql`select from pg_locks where not granted
  and database = (select oid from pg_database where datname = current_database())`;

/** Waits until this many transactions wait for a lock. */
export const untilWaiting = (db, count: number) =>
  expect.poll(async () => (await waiting.execute(db)).rows.length).toBe(count);
