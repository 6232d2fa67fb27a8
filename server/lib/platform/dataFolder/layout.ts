import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { explain } from '../operatorError';

export const databaseFolder = (dataDir: string) => path.join(dataDir, 'database');
export const outboxFolder = (dataDir: string) => path.join(dataDir, 'outbox');
export const secretFile = (dataDir: string) => path.join(dataDir, 'signing-secret');

export async function prepareDataFolder(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(dataDir, constants.W_OK))
    .catch(explain(`DATA_DIR (${dataDir}) must be a folder that this user can write to`));
}
