import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { DEMO_PASSWORD } from '@/scripts/demo/people';
import { lastMigration, migrate } from '@/server/lib/platform/database/migrate';
import { connectDatabase, openDatabase } from '@/server/lib/platform/database/open';
import { migrations } from '@/server/migrations';

import { ALWAYS_OPEN, busyClub, PLAYERS } from './support/play';
import { emptyStorage, launch, runProgram, scratchFolder } from './support/program';

const AWKWARD_TEXT = 'Köln "beach" \\ (a,b) {NULL}\n\t🏐 \u2028 end';
const succeeded = { status: 0, stderr: '' };
const backupFile = () => path.join(scratchFolder(), 'club backup.gz');

/** A checksum of every table, taken by other means than the backup's, with the sequences and constraints. */
async function contentsOf({ DATA_DIR, DATABASE_URL }) {
  const { db, close } = await openDatabase(
    DATABASE_URL ? { url: DATABASE_URL } : { dataDir: path.join(DATA_DIR, 'database') },
  );
  const rowsOf = async (query) => (await query.execute(db)).rows;
  const tables = {};
  for (const { name } of await rowsOf(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    if (name.startsWith('kysely')) continue;
    [tables[name]] = await rowsOf(sql`
      select count(*) as rows, md5(string_agg(digest, '' order by digest collate "C")) as checksum
      from (select md5(to_jsonb(stored.*)::text) as digest from ${sql.id(name)} stored) digests
    `);
  }
  const sequences = await rowsOf(sql`select sequencename, last_value from pg_sequences order by 1`);
  const references = await rowsOf(sql`select conname from pg_constraint where contype = 'f' order by 1`);
  await close();
  return { tables, sequences, references } as any;
}

test('a club moves from the embedded database to PostgreSQL and back with every byte', async () => {
  const [embedded, postgres, back] = [
    await emptyStorage(),
    await emptyStorage('postgres'),
    await emptyStorage(),
  ];
  const demo = await launch(embedded, ['demo']);
  const login = { email: 'admin@example.com', password: DEMO_PASSWORD };
  const admin = demo.as(await demo.nobody.must('POST', '/auth/login', login));
  const [{ clubId }] = (await admin.must('GET', '/me')).memberships;
  await admin.must('PATCH', `/clubs/${clubId}`, { description: AWKWARD_TEXT });
  const withPhoto = (await admin.must('GET', '/ranking')).ranked.find(({ user }) => user.photoUrl).user;
  const photoOn = (server) => server.as(admin).must('GET', withPhoto.photoUrl.replace(/^\/api/, ''));
  const photo = await photoOn(demo);
  const sample = backupFile();
  await runProgram(['backup', sample], embedded);
  await demo.stop();
  expect(await runProgram(['restore', sample], embedded)).toMatchObject(succeeded);
  // A folder that the demo once used is not the demo's to erase.
  expect((await runProgram(['demo'], embedded)).stderr).toContain('holds real data');
  const original = await contentsOf(embedded);
  for (const table of ['images', 'reservations', 'matches'])
    expect(original.tables[table].rows).toBeGreaterThan(0);

  for (const [from, to] of [
    [embedded, postgres],
    [postgres, back],
  ]) {
    const file = backupFile();
    expect(await runProgram(['backup', file], from)).toMatchObject(succeeded);
    expect((await stat(file)).mode & 0o077).toBe(0);
    expect(await runProgram(['restore', file], to)).toMatchObject(succeeded);
    expect(await contentsOf(to)).toEqual(original);
  }

  const moved = await launch(postgres);
  expect(await photoOn(moved)).toEqual(photo);
});

test.each(['embedded', 'postgres'] as const)(
  'a backup taken while members play is whole, and holds all that came before it (%s)',
  async (engine) => {
    const [storage, copy] = [await emptyStorage(engine), await emptyStorage('postgres')];
    const server = await launch(storage);
    const before = busyClub(await server.foundClub(PLAYERS, ALWAYS_OPEN));
    const during = busyClub(await server.foundClub(PLAYERS, ALWAYS_OPEN));
    for (const club of [before, during])
      await Promise.all(PLAYERS.map((_, index) => club.playRound(server, index)));
    const file = backupFile();

    let playing = true;
    const players = PLAYERS.map(async (_, index) => {
      while (playing) await during.playRound(server, index);
    });
    expect(await runProgram(['backup', file], storage)).toMatchObject(succeeded);
    playing = false;
    await Promise.all(players);

    expect(await runProgram(['restore', file], copy)).toMatchObject(succeeded);
    const restored = await launch(copy);
    await before.expectNothingLost(restored);
    await during.expectLedgerAddsUp(restored);
    await before.playRound(restored, 0);
    expect((await runProgram(['restore', file, '--overwrite'], copy)).stderr).toContain('in use');
  },
);

test('restore changes nothing unasked, or from a bad file, or under a running server', async () => {
  const storage = await emptyStorage();
  const file = backupFile();
  const refusal = (message: RegExp) => ({ status: 1, stderr: expect.stringMatching(message) });
  expect(await runProgram(['backup', file], storage)).toMatchObject(refusal(/no database in DATA_DIR/));
  expect(existsSync(file)).toBe(false);

  const server = await launch(storage);
  const early = await server.signUp('Early');
  await runProgram(['backup', file], storage);
  const late = await server.signUp('Late');
  expect(await runProgram(['restore', file, '--overwrite'], storage)).toMatchObject(refusal(/in use/));
  await server.stop();
  const untouched = await contentsOf(storage);

  expect(await runProgram(['restore', file], storage)).toMatchObject(refusal(/Add --overwrite/));
  const whole = await readFile(file);
  const flipped = whole.map((byte, at) => (at === whole.length - 40 ? byte ^ 1 : byte));
  for (const bytes of [whole.subarray(0, -9), flipped, gzipSync('{"other": "program"}\n'), 'text', '']) {
    const bad = backupFile();
    await writeFile(bad, bytes);
    expect(await runProgram(['restore', bad, '--overwrite'], storage)).toMatchObject(refusal(/not a backup/));
  }
  expect(await contentsOf(storage)).toEqual(untouched);

  expect(await runProgram(['restore', file, '--overwrite'], storage)).toMatchObject(succeeded);
  const restored = await launch(storage);
  expect((await restored.as(early).send('GET', '/me')).status).toBe(200);
  expect((await restored.as(late).send('GET', '/me')).status).toBe(401);
});

test("an older release's backup is upgraded as it loads, and a newer release's database is left alone", async () => {
  const [old, current] = [await emptyStorage('postgres'), await emptyStorage('postgres')];
  const [first, ...later] = Object.keys(migrations);
  const source = await connectDatabase({ url: old.DATABASE_URL });
  await migrate(source.db, first);
  const user = {
    email: 'ana@example.com',
    displayName: 'Ana',
    searchName: 'ana',
    createdAt: '2030-01-01T00:00:00Z',
  };
  await source.db.insertInto('users').values(user).execute();
  await source.close();
  const file = backupFile();

  await runProgram(['backup', file], old);
  expect(await runProgram(['restore', file], current)).toMatchObject(succeeded);

  const { db, close } = await connectDatabase({ url: current.DATABASE_URL });
  expect(await lastMigration(db)).toBe(later.at(-1));
  expect(await db.selectFrom('users').select('email').execute()).toEqual([{ email: user.email }]);
  await sql`insert into kysely_migration values ('999_future', '2999-01-01T00:00:00.000Z')`.execute(db);
  await close();
  expect((await runProgram([], current)).stderr).toContain('upgraded by a newer release');
});
