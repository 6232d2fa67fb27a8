import { existsSync } from 'node:fs';
import { access, constants, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { differenceInHours } from 'date-fns/differenceInHours';

import { explain } from '../operatorError';

const OUTBOX_HOURS = 12;

export const databaseFolder = (dataDir: string) => path.join(dataDir, 'database');
/** How many deleted accounts the database's files were last rewritten without. */
export const erasedCountFile = (dataDir: string) => path.join(dataDir, 'erased-accounts');
export const outboxFolder = (dataDir: string) => path.join(dataDir, 'outbox');
export const secretFile = (dataDir: string) => path.join(dataDir, 'signing-secret');

export async function prepareDataFolder(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => access(dataDir, constants.W_OK))
    .catch(explain(`DATA_DIR (${dataDir}) must be a folder that this user can write to`));
}

/** Mail holds addresses and names, and the receipt for a deletion is written after the rest is erased. */
export async function emptyOldOutbox(dataDir: string, now: Date) {
  const folder = outboxFolder(dataDir);
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    const file = path.join(folder, name);
    const written = await stat(file).then(
      ({ mtime }) => mtime,
      () => now,
    );
    if (differenceInHours(now, written) >= OUTBOX_HOURS) await rm(file, { force: true });
  }
}
