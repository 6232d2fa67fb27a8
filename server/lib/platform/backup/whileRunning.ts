import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, readdirSync, rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import http from 'node:http';
import type { Socket } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { writeBackup } from './write';
import type { Db } from '../database/tables';
import { storedSecret } from '../dataFolder/secret';

const DRAFT_ENDING = '.backup-draft';

/** Only the server can open its embedded database, so it makes the backup for the command that asks. */
export function offerBackups(control: http.Server, db: Db, dataDir: string): void {
  // A server killed in the middle of a backup leaves its draft behind.
  for (const name of readdirSync(dataDir)) if (name.endsWith(DRAFT_ENDING)) rmSync(path.join(dataDir, name));

  control.on('request', async (_request, response) => {
    // Going through a file frees the database's one connection however slowly the asker reads.
    const draft = path.join(dataDir, randomUUID() + DRAFT_ENDING);
    try {
      await writeBackup(db, draft, await storedSecret(dataDir));
      await pipeline(createReadStream(draft), response);
    } catch (error) {
      if (!response.headersSent) response.writeHead(500).end(String(error));
    } finally {
      await rm(draft, { force: true });
    }
  });
}

export async function askForBackup(holder: Socket, file: string): Promise<void> {
  const request = http.get({ createConnection: () => holder });
  const [response]: http.IncomingMessage[] = await once(request, 'response');
  if (response?.statusCode !== 200) throw new Error(response && (await text(response)));
  await pipeline(response, createWriteStream(file, { mode: 0o600, flush: true }));
}
