import { sql } from 'kysely';

import type { Db } from './tables';

/** Does the work of PostgreSQL's autovacuum and checkpointer, which the embedded engine lacks. */
export async function tidyEmbedded(db: Db): Promise<void> {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select relid::regclass::text as name from pg_stat_all_tables
    where schemaname = 'public' and n_mod_since_analyze > 50 + n_live_tup / 10
  `.execute(db);
  for (const { name } of rows) await sql`vacuum (analyze) ${sql.raw(name)}`.execute(db);
  await sql`checkpoint`.execute(db);
}
