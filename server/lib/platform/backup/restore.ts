import { sql } from 'kysely';

import { removeTriggers } from '../changes/triggers';
import { lastMigration, migrate } from '../database/migrate';
import { LISTENER_NAME } from '../database/postgres';
import { liftLimits } from '../database/statements';
import type { Db } from '../database/tables';
import { OperatorError } from '../operatorError';
import { storedTables, type Batch, type Header } from './format';

const identifiers = (names: Iterable<string>) => sql.join([...names].map((name) => sql.id(name)));

async function holdsData(db: Db): Promise<boolean> {
  for (const table of (await storedTables(db)).keys()) {
    const { rows } = await sql`select from ${sql.id(table)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

async function isBeingServed(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}
  `.execute(db);
  return rows.length > 0;
}

/** Tables refer to each other in circles, so their references are checked once, after the last row. */
async function withoutForeignKeys(db: Db, work: () => Promise<void>): Promise<void> {
  const { rows } = await sql<{ remove: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  `.execute(db);
  for (const { remove } of rows) await sql.raw(remove).execute(db);
  await work();
  // A table cannot be altered while checks on its rows are still to run.
  await sql`set constraints all immediate`.execute(db);
  for (const { add } of rows) await sql.raw(add).execute(db);
}

async function replaceRows(db: Db, header: Header, batches: AsyncIterable<Batch>): Promise<void> {
  await liftLimits(db);
  await removeTriggers(db);
  const tables = await storedTables(db);
  await sql`truncate ${identifiers(tables.keys())} restart identity`.execute(db);
  await withoutForeignKeys(db, async () => {
    for await (const { table, rows } of batches) {
      const columns = identifiers(tables.get(table) ?? []);
      await sql`
        insert into ${sql.id(table)} (${columns}) overriding system value
        select ${columns} from unnest(${rows}::text[]::${sql.id(table)}[])
      `.execute(db);
    }
  });
  for (const { name, value } of header.sequences) await sql`select setval(${name}, ${value})`.execute(db);
}

/** Loads a backup in one transaction, into the tables of the release that made it, and then upgrades them. */
export async function restoreBackup(
  db: Db,
  header: Header,
  batches: AsyncIterable<Batch>,
  { overwrite }: { overwrite: boolean },
): Promise<void> {
  if (await isBeingServed(db)) throw new OperatorError('This database is in use. Stop every server first.');
  if (!overwrite && (await holdsData(db))) {
    throw new OperatorError('This database already holds data. Add --overwrite to replace all of it.');
  }
  if (((await lastMigration(db)) ?? '') > header.migration) {
    throw new OperatorError(
      'This backup comes from an older release. Restore it into a new DATA_DIR or database.',
    );
  }
  await migrate(db, header.migration);
  await db.transaction().execute((transaction) => replaceRows(transaction, header, batches));
  await migrate(db);
  await sql`analyze`.execute(db);
}
