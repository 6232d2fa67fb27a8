import { Migrator, type Migration, sql } from 'kysely';

import { migrations } from '../../../migrations';
import { removeTriggers } from '../changes/triggers';
import { errorCode, OperatorError } from '../operatorError';
import { liftLimits } from './statements';
import type { Db } from './tables';

const LOCK_TIMED_OUT = '55P03';

function migratorOf(db: Db): Migrator {
  const steps = Object.entries(migrations).map(([name, schema]): [string, Migration] => [
    name,
    {
      async up(transaction) {
        await liftLimits(transaction);
        await removeTriggers(transaction);
        await schema.execute(transaction);
      },
    },
  ]);
  return new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
}

/** The name of the last migration that has run, if any has. */
export async function lastMigration(db: Db): Promise<string | undefined> {
  const known = await migratorOf(db).getMigrations();
  return known.filter(({ executedAt }) => executedAt).at(-1)?.name;
}

/** Kysely's migrator holds a database lock, so of servers that start together one migrates and the others wait. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = migratorOf(db);
  const { error, results } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (errorCode(error) === LOCK_TIMED_OUT) return migrate(db, upTo);
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError(
      'The database was upgraded by a newer release. Run that release, or restore a backup.',
    );
  }
  if (error) throw error;
  // The planner knows nothing yet of the rows that a migration has moved.
  if (results?.length) await sql`analyze`.execute(db);
}
