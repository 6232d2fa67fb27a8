import fs from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '@/server/lib/platform/database/open';
import { tidyEmbedded } from '@/server/lib/platform/database/upkeep';

import { emptyStorage, eventually, launch, scratchFolder } from './support/program';

async function openOnDisk() {
  const dataDir = path.join(scratchFolder(), 'database');
  const { db, close } = await openDatabase({ dataDir });
  onTestFinished(close);
  await sql`create table notes (id integer primary key)`.execute(db);
  return { db, dataDir };
}

test('every commit syncs the write-ahead log to the disk before it returns', async () => {
  const { db, dataDir } = await openOnDisk();
  const log = path.join(dataDir, 'pg_wal');
  const isLogFile = (inode: number) =>
    fs.readdirSync(log).some((name) => fs.statSync(path.join(log, name)).ino === inode);
  const { fsyncSync } = fs;
  let logSyncs = 0;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    fsyncSync(descriptor);
    if (isLogFile(fs.fstatSync(descriptor).ino)) logSyncs++;
  });
  onTestFinished(() => spy.mockRestore());

  for (let id = 0; id < 20; id++) {
    const before = logSyncs;
    await db
      .transaction()
      .execute((transaction) => sql`insert into notes values (${id})`.execute(transaction));
    expect(logSyncs).toBeGreaterThan(before);
  }
});

test('upkeep reclaims dead rows, refreshes statistics and checkpoints', async () => {
  const { db } = await openOnDisk();
  async function state() {
    const { rows } = await sql<any>`
      select pg_relation_size(oid) as bytes, reltuples as known_rows, (pg_control_checkpoint()).redo_lsn::text as checkpoint
      from pg_class where relname = 'notes'
    `.execute(db);
    return rows[0];
  }
  await sql`insert into notes select generate_series(1, 20000)`.execute(db);
  await sql`delete from notes where id > 100`.execute(db);
  const before = await state();

  await tidyEmbedded(db);

  const after = await state();
  expect(after.bytes).toBeLessThan(before.bytes / 10);
  expect(after.knownRows).toBe(100);
  expect(after.checkpoint).not.toBe(before.checkpoint);
});

test('on a full disk the server stops and says why, and starts again with all that it acknowledged', async () => {
  const storage = await emptyStorage();
  const preload = JSON.stringify(path.resolve('tests/ops/support/fullDisk.cjs'));
  const server = await launch({ ...storage, NODE_OPTIONS: `--require ${preload}` });
  const ana = await server.signUp('Ana');
  process.kill(server.pid, 'SIGUSR2');
  await eventually(() => expect(server.output.stdout).toContain('The disk is full.'));

  await expect(ana.must('PATCH', '/me', { displayName: 'Never saved' })).rejects.toThrow();

  expect(await server.ended).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('disk of DATA_DIR is full'),
  });
  const restarted = await launch(storage);
  expect((await restarted.as(ana).must('GET', '/me')).user.displayName).toBe('Ana');
});
