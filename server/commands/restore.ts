import { rm, writeFile } from 'node:fs/promises';

import type { Config } from '../config';
import { batchesIn, checkBackup } from '../lib/platform/backup/read';
import { restoreBackup } from '../lib/platform/backup/restore';
import { erasedCountFile, secretFile } from '../lib/platform/dataFolder/layout';
import { explain } from '../lib/platform/operatorError';
import { databaseName, withStorage } from '../storage';

export async function restore(config: Config, file: string, options: { overwrite: boolean }): Promise<void> {
  const header = await checkBackup(file).catch(explain(`${file} is missing, damaged or not a backup`));
  await withStorage(config, async ({ database }) => {
    await restoreBackup(database.db, header, batchesIn(file), options);
    await rm(erasedCountFile(config.DATA_DIR), { force: true });
    if (header.signingSecret) {
      await writeFile(secretFile(config.DATA_DIR), header.signingSecret, { mode: 0o600, flush: true });
    }
  }).catch(explain(`Cannot restore into ${databaseName(config)}`));
  console.log(`Restored ${file} into ${databaseName(config)}`);
}
