import { readFile, writeFile } from 'node:fs/promises';

import { differenceInHours } from 'date-fns/differenceInHours';
import { sql } from 'kysely';

import type { Db } from './tables';
import { withLongPatience } from './watchdog';
import { erasedCountFile } from '../dataFolder/layout';

/** A database below this is rewritten in about a second. A larger one waits for the night. */
const SMALL_BYTES = 40_000_000;
const NIGHT_HOUR = 3;
const LONGEST_WAIT_HOURS = 22;

/** Does the work of PostgreSQL's autovacuum and checkpointer, which the embedded engine lacks. */
async function vacuumChangedTables(db: Db) {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select relid::regclass::text as name from pg_stat_all_tables
    where schemaname = 'public' and n_mod_since_analyze > 50 + n_live_tup / 10
  `.execute(db);
  for (const { name } of rows) await sql`vacuum (analyze) ${sql.raw(name)}`.execute(db);
  await sql`checkpoint`.execute(db);
}

/** Deleted rows linger in tables, indexes, the planner's samples and the write-ahead log. This makes all of them anew. */
async function rewriteFiles(db: Db) {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename::text as name from pg_tables where schemaname = current_schema()`.execute(db);
  // ANALYZE leaves the old samples of a table that has become empty.
  await sql`delete from pg_statistic`.execute(db);
  for (const { name } of tables) await sql`vacuum (full, analyze) ${sql.id(name)}`.execute(db);
  await sql`vacuum full pg_statistic`.execute(db);
  // Segments that were kept for reuse hold old records too, so the log moves on past every one.
  const { rows: segments } = await sql`select from pg_ls_waldir()`.execute(db);
  for (let passed = 0; passed <= segments.length; passed++) {
    await sql`select pg_switch_wal()`.execute(db);
    await sql`checkpoint`.execute(db);
  }
}

/** How many accounts have been deleted, and whether the files must be rewritten now to lose the latest ones. */
async function deletionsSince(db: Db, erased: number, now: Date) {
  const { deleted, oldest, bytes } = await db
    .selectNoFrom([
      sql<number>`(select count(deletion_requested_at) from users)`.as('deleted'),
      sql<string | null>`(select deletion_requested_at from users order by 1 offset ${erased} limit 1)`.as(
        'oldest',
      ),
      sql<number>`(select sum(relpages) * 8192 from pg_class)::bigint`.as('bytes'),
    ])
    .executeTakeFirstOrThrow();
  const mayPause = bytes < SMALL_BYTES || now.getHours() === NIGHT_HOUR;
  return {
    deleted,
    isDue: oldest !== null && (mayPause || differenceInHours(now, oldest) >= LONGEST_WAIT_HOURS),
  };
}

/** Keeps the embedded database quick, and takes deleted accounts out of its files within a day. */
export const tidyEmbedded = (db: Db, dataDir: string, now: Date) =>
  withLongPatience(async () => {
    await vacuumChangedTables(db);
    const file = erasedCountFile(dataDir);
    const erased = await readFile(file, 'utf8').then(Number, () => 0);
    const { deleted, isDue } = await deletionsSince(db, erased, now);
    if (!isDue) return;
    await rewriteFiles(db);
    await writeFile(file, String(deleted));
  });
