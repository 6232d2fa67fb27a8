import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';

import { errorCode } from '../operatorError';
import { secretFile } from './layout';

export async function storedSecret(dataDir: string): Promise<string | undefined> {
  const file = secretFile(dataDir);
  return existsSync(file) ? readFile(file, 'utf8') : undefined;
}

/** The secret that signs tokens, made at the first start. */
export async function signingSecret(dataDir: string): Promise<string> {
  const file = secretFile(dataDir);
  if (!existsSync(file)) {
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    // Linking never replaces a file, so servers that start together agree on one secret.
    await link(draft, file).catch((error: unknown) => {
      if (errorCode(error) !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return readFile(file, 'utf8');
}
