import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { embeddedDatabase } from '@/server/lib/platform/database/embedded';
import { migrate } from '@/server/lib/platform/database/migrate';
import { openDatabase } from '@/server/lib/platform/database/open';
import { inThisThread, startPglite } from '@/server/lib/platform/database/pglite';
import { postgresDatabase } from '@/server/lib/platform/database/postgres';
import type { Database } from '@/server/lib/platform/services';

/** A fresh, migrated database: in memory, or on TEST_DATABASE_URL when TEST_ENGINE is postgres. */
export async function openTestDatabase(): Promise<Database> {
  if (process.env.TEST_ENGINE !== 'postgres')
    return openDatabase({ inMemory: true, snapshot: await snapshot() });
  const scratch = await createScratchDatabase(undefined, process.env.TEST_TEMPLATE);
  const database = postgresDatabase(scratch.url);
  return { ...database, close: () => database.close().finally(scratch.drop) };
}

/** An empty PostgreSQL database beside the one that TEST_DATABASE_URL names. */
export async function createScratchDatabase(serverUrl = process.env.TEST_DATABASE_URL, from = 'template1') {
  if (!serverUrl) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL user that may create databases.');
  const name = `club_test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(serverUrl, `create database ${name} template ${from}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => runOnce(serverUrl, `drop database ${name} with (force)`) };
}

async function runOnce(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Loading a migrated database is several times faster than making one, so one is kept per schema. */
async function snapshot() {
  const file = path.join(tmpdir(), 'beach-volleyball-club-tests', `${await schemaHash()}.tar`);
  if (!existsSync(file)) {
    const pglite = await startPglite();
    await migrate((await embeddedDatabase(inThisThread(pglite))).db);
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const partial = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, file);
  }
  return new Blob([await readFile(file)]);
}

async function schemaHash() {
  const migrations = (await readdir('server/migrations')).sort().map((name) => `server/migrations/${name}`);
  const hash = createHash('sha256');
  for (const file of [...migrations, 'node_modules/@electric-sql/pglite/package.json']) {
    hash.update(await readFile(file));
  }
  return hash.digest('hex').slice(0, 16);
}
