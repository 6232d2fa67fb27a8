import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';

import type { Config } from '../config';
import { askForBackup } from '../lib/platform/backup/whileRunning';
import { writeBackup } from '../lib/platform/backup/write';
import { connectToHolder } from '../lib/platform/dataFolder/claim';
import { databaseFolder } from '../lib/platform/dataFolder/layout';
import { storedSecret } from '../lib/platform/dataFolder/secret';
import { explain, OperatorError } from '../lib/platform/operatorError';
import { databaseName, withStorage } from '../storage';

async function save(config: Config, file: string): Promise<void> {
  if (!config.DATABASE_URL) {
    const server = existsSync(config.DATA_DIR) && (await connectToHolder(config.DATA_DIR));
    if (server) return askForBackup(server, file);
    if (!existsSync(databaseFolder(config.DATA_DIR))) {
      throw new OperatorError(`There is no database in DATA_DIR (${config.DATA_DIR}).`);
    }
  }
  const secret = await storedSecret(config.DATA_DIR);
  await withStorage(config, ({ database }) => writeBackup(database.db, file, secret));
}

export async function backup(config: Config, file: string): Promise<void> {
  // A backup that fails must not replace the last good one.
  const draft = `${file}.${process.pid}.partial`;
  await save(config, draft)
    .then(() => rename(draft, file))
    .catch(explain(`Cannot back up ${databaseName(config)} to ${file}`))
    .finally(() => rm(draft, { force: true }));
  console.log(`Saved ${file}`);
}
