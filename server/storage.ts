import type { Config } from './config';
import { connectDatabase, type DatabaseSource } from './lib/platform/database/open';
import { claimFolder, type FolderClaim } from './lib/platform/dataFolder/claim';
import { databaseFolder, prepareDataFolder } from './lib/platform/dataFolder/layout';
import { explain } from './lib/platform/operatorError';
import type { Database } from './lib/platform/services';

export interface Storage {
  database: Database;
  /** Held only with the embedded database. */
  claim?: FolderClaim;
}

export const databaseName = (config: Config) =>
  config.DATABASE_URL ? 'the database of DATABASE_URL' : `the database in DATA_DIR (${config.DATA_DIR})`;

/** Runs `work` with the configured database, not yet migrated, and closes it afterwards. */
export async function withStorage(
  config: Config,
  work: (storage: Storage) => Promise<void>,
  { inMemory = false, hasOwnThread = false } = {},
): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = config;
  const cannotOpen = explain(`Cannot open ${databaseName(config)}`);
  const source: DatabaseSource = DATABASE_URL
    ? { url: DATABASE_URL }
    : { dataDir: databaseFolder(DATA_DIR), hasOwnThread };
  await prepareDataFolder(DATA_DIR);
  const claim = DATABASE_URL ? undefined : await claimFolder(DATA_DIR).catch(cannotOpen);
  try {
    const database = await connectDatabase(inMemory ? { inMemory } : source).catch(cannotOpen);
    await work({ database, claim }).finally(() => database.close());
  } finally {
    await claim?.release();
  }
}
