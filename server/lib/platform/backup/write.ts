import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';

import { lastMigration } from '../database/migrate';
import { liftLimits } from '../database/statements';
import type { Db } from '../database/tables';
import { OperatorError } from '../operatorError';
import { FORMAT, storedTables, type Batch, type Header } from './format';

const BATCH_BYTES = 1_000_000;
const FIRST_BATCH_ROWS = 10;

async function* batchesOf(db: Db, table: string): AsyncGenerator<Batch> {
  await sql`declare backup cursor for select (stored.*)::text as row from ${sql.id(table)} stored`.execute(
    db,
  );
  for (let count = FIRST_BATCH_ROWS; ;) {
    const fetched = await sql<{ row: string }>`fetch ${sql.lit(count)} from backup`.execute(db);
    const rows = fetched.rows.map(({ row }) => row);
    if (rows.length === 0) break;
    yield { table, rows };
    // A row may be a few bytes or a whole image, so the batch follows the size of the last one.
    const bytes = rows.reduce((total, row) => total + row.length, 0);
    count = Math.min(count * 4, Math.ceil((count * BATCH_BYTES) / bytes));
  }
  await sql`close backup`.execute(db);
}

async function* linesOf(db: Db, start: Omit<Header, 'sequences'>): AsyncGenerator<string> {
  await liftLimits(db);
  const sequences = await sql<Header['sequences'][number]>`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null
  `.execute(db);
  yield `${JSON.stringify({ ...start, sequences: sequences.rows })}\n`;
  for (const table of (await storedTables(db)).keys()) {
    for await (const batch of batchesOf(db, table)) yield `${JSON.stringify(batch)}\n`;
  }
}

/** Writes the whole database as it was at one instant. */
export async function writeBackup(db: Db, file: string, signingSecret: string | undefined): Promise<void> {
  const migration = await lastMigration(db);
  if (!migration) throw new OperatorError('This database is empty. Check DATA_DIR and DATABASE_URL.');
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) =>
      pipeline(
        linesOf(snapshot, { format: FORMAT, migration, signingSecret }),
        createGzip({ level: 1 }),
        createWriteStream(file, { mode: 0o600, flush: true }),
      ),
    );
}
