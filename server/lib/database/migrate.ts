import { Migrator, type Migration } from 'kysely';

import { migrations } from '../../migrations';
import type { Db } from './tables';

/** Kysely's migrator holds a database lock, so servers that start together migrate once. */
export async function migrate(db: Db): Promise<void> {
  const steps = Object.entries(migrations).map(([name, schema]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await schema.execute(transaction)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
