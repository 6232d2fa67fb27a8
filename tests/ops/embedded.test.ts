import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '@/server/lib/platform/database/open';
import { tidyEmbedded } from '@/server/lib/platform/database/upkeep';

import { release } from '../support/release';
import { ALWAYS_OPEN, nthHour } from './support/play';
import { emptyStorage, eventually, launch, runProgram, scratchFolder } from './support/program';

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

  await tidyEmbedded(db, scratchFolder(), new Date());

  const after = await state();
  expect(after.bytes).toBeLessThan(before.bytes / 10);
  expect(after.knownRows).toBe(100);
  expect(after.checkpoint).not.toBe(before.checkpoint);
});

test('on a full disk the server stops and says why, and starts again with all that it acknowledged', async () => {
  const storage = await emptyStorage();
  const preload = JSON.stringify(path.resolve('tests/ops/support/fullDisk.cjs'));
  const DISK_IS_FULL = path.join(scratchFolder(), 'full');
  const server = await launch({ ...storage, DISK_IS_FULL, NODE_OPTIONS: `--require ${preload}` });
  const ana = await server.signUp('Ana');
  fs.writeFileSync(DISK_IS_FULL, '');

  await expect(ana.must('PATCH', '/me', { displayName: 'Never saved' })).rejects.toThrow();

  expect(await server.ended).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('disk of DATA_DIR is full'),
  });
  const restarted = await launch(storage);
  expect((await restarted.as(ana).must('GET', '/me')).user.displayName).toBe('Ana');
});

test.each(['spinning', 'held for good'])('an embedded database that is %s ends the process', async (how) => {
  const args = [
    '--import',
    path.resolve('node_modules/tsx/dist/loader.mjs'),
    path.resolve('tests/ops/support/wedged.ts'),
    how,
  ];
  const env = { TSX_TSCONFIG_PATH: path.resolve('tsconfig.json') };
  expect(await runProgram(args, env, process.execPath)).toMatchObject({
    status: null,
    stderr: expect.stringContaining('stopped answering'),
  });
});

/** The files under a folder that hold any of these. */
function filesHolding(folder: string, traces: (string | Buffer)[]) {
  const files = fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
  return files
    .map(({ parentPath, name }) => path.join(parentPath, name))
    .filter((file) => {
      const bytes = fs.readFileSync(file);
      return traces.some((trace) => bytes.includes(trace));
    })
    .map((file) => path.relative(folder, file));
}

test('a day after a deletion, no file in the data folder holds a trace of the member', async () => {
  const storage = { DATA_DIR: scratchFolder() };
  release.unpackDataFolder(storage.DATA_DIR);
  const server = await launch(storage);
  const founded = await server.foundClub([], ALWAYS_OPEN);
  const zora = await server.addMember(
    founded,
    await server.signUp('Zorabeth Quillfeather', 'zorabeth@quill.example'),
  );
  await server.nobody.must('POST', '/auth/code', { email: zora.email });
  await zora.must('POST', '/bookings', nthHour(0, founded.courts[0]), { 'idempotency-key': 'one' });
  const noise = await sharp(randomBytes(64 * 64), { raw: { width: 64, height: 64, channels: 1 } })
    .png()
    .toBuffer();
  const { url } = await zora.must('PUT', '/me/photo', noise, { 'content-type': 'image/png' });
  const photo = await zora.must('GET', url.replace('/api', ''));
  await server.stop();

  // The planner's samples hold names too.
  const { db, close } = await openDatabase({ dataDir: path.join(storage.DATA_DIR, 'database') });
  await sql`analyze`.execute(db);
  const { passwordHash } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', zora.id)
    .executeTakeFirst();
  await close();
  const traces = ['Quillfeather', 'quillfeather', 'quill.example', passwordHash, photo.subarray(900, 940)];
  expect(filesHolding(storage.DATA_DIR, traces).join()).toMatch(/base\/.*pg_wal\/.*|pg_wal\/.*base\//);
  const again = await launch(storage);
  await again.as(zora).must('DELETE', '/me');
  await again.stop();

  const outbox = path.join(storage.DATA_DIR, 'outbox');
  const yesterday = new Date(Date.now() - 23 * 3_600_000);
  for (const name of fs.readdirSync(outbox)) fs.utimesSync(path.join(outbox, name), yesterday, yesterday);
  const later = await launch(storage);
  await eventually(() => expect(filesHolding(storage.DATA_DIR, traces)).toEqual([]));
  expect((await later.as(founded.admin).must('GET', '/members')).items).toHaveLength(1);
});
