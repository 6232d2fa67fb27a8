import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { compiledOnce } from '@/server/lib/platform/database/compiledOnce';
import { transact } from '@/server/lib/platform/transactions';

import { openTestDatabase } from '../support/database';
import { startServer } from '../support/server';

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

test('columns are read the same way on both engines', async () => {
  const { rows } = await sql`
    select ${'2030-06-01T10:00:00+02:00'}::timestamptz as starts_at, ${'2030-06-01'}::date as day, count(*) as total,
      ${Buffer.from([0, 255])}::bytea as bytes, array[${'2030-06-01T08:00:00Z'}::timestamptz] as instants
  `.execute(database.db);

  expect(rows).toEqual([
    {
      startsAt: '2030-06-01T08:00:00.000Z',
      day: '2030-06-01',
      total: 1,
      bytes: Buffer.from([0, 255]),
      instants: ['2030-06-01T08:00:00.000Z'],
    },
  ]);
});

test('a failed transaction stores nothing and leaves the connection usable', async () => {
  await sql`create table notes (id integer primary key)`.execute(database.db);
  const twice = database.db.transaction().execute(async (transaction) => {
    await transaction.insertInto('notes').values({ id: 1 }).execute();
    await transaction.insertInto('notes').values({ id: 1 }).execute();
  });

  await expect(twice).rejects.toMatchObject({ code: '23505' });
  const inserted = await database.db.insertInto('notes').values({ id: 1 }).executeTakeFirst();
  expect(inserted.numInsertedOrUpdatedRows).toBe(1n);
});

test('listeners have heard every committed message, and no other, once caught up', async () => {
  const heard = [];
  await database.listen(
    'test_channel',
    (payload) => heard.push(payload),
    () => {},
  );
  const notify = (db, payload) => sql`select pg_notify('test_channel', ${payload})`.execute(db);

  const rolledBack = database.db.transaction().execute(async (transaction) => {
    await notify(transaction, 'rolled back');
    throw new Error('refused');
  });
  await expect(rolledBack).rejects.toThrow('refused');
  for (let round = 0; round < 50; round++) {
    await database.db.transaction().execute((transaction) => notify(transaction, `${round}`));
    await database.caughtUp();
    expect(heard).toHaveLength(round + 1);
  }
});

test('a query that comes after the close is refused, and does not end the process', async () => {
  const { db, close } = await openTestDatabase();
  await close();
  await expect(sql`select 1`.execute(db)).rejects.toThrow(/database is closed|after calling end/);
});

test('a value that the database cannot read is a logged fault, and health asks the database', async () => {
  const own = await openTestDatabase();
  const prepare = (app) => app.get('/api/bug', () => sql`select 'soon'::timestamptz`.execute(own.db));
  const server = await startServer({ database: own, prepare });
  onTestFinished(server.close);

  expect(await server.nobody.send('GET', '/bug')).toMatchObject({ status: 500, code: 'server_fault' });
  expect(server.logs.at(-1)).toContain('22007');
  expect((await server.nobody.send('GET', '/health')).status).toBe(200);
  await own.close();
  expect((await server.nobody.send('GET', '/health')).status).toBe(503);
});

test('a statement that was planned on an empty table searches its index once the table has grown', async () => {
  await sql`create table replies (key integer primary key); analyze replies`.execute(database.db);
  const plan = await database.withConnection(async (db) => {
    await sql`prepare reply as select from replies where key = 1`.execute(db);
    await sql`execute reply; insert into replies select generate_series(1, 5000)`.execute(db);
    return sql`explain execute reply`.execute(db);
  });

  expect(JSON.stringify(plan.rows)).toMatch(/Index.* Scan/);
});

test('queries that start together run in order, and a failure among them undoes the commit after it', async () => {
  await sql`create table steps (id integer primary key)`.execute(database.db);
  const step = (id: number) => sql`insert into steps values (${id})`;
  const together = (...queries) =>
    database.withConnection((db) => Promise.allSettled(queries.map((query) => query.execute(db))));

  await together(sql`begin`, step(1), step(1), sql`commit`);
  const [, , read] = await together(sql`begin`, step(2), sql`select id from steps`, sql`commit`);

  expect(read.value.rows).toEqual([{ id: 2 }]);
});

test('a query that outlives its change is refused, and does not run in the next one', async () => {
  const late = await database.withConnection(async (db) => () => sql`select`.execute(db));
  await expect(late()).rejects.toThrow('outlived');
});

test('a write that was left to the commit undoes its change when it fails, and is named as the cause', async () => {
  await sql`create table left_over (id integer primary key)`.execute(database.db);
  const change = (andThen) =>
    transact({ database, clock: () => new Date() }, {}, async ({ db, leaveToCommit }) => {
      await sql`insert into left_over values (1)`.execute(db);
      leaveToCommit(sql`insert into left_over values (1)`.execute(db));
      await andThen(db);
    });

  await expect(change(() => {})).rejects.toMatchObject({ code: '23505' });
  await expect(change((db) => sql`select`.execute(db))).rejects.toMatchObject({ code: '23505' });

  expect((await sql`select from left_over`.execute(database.db)).rows).toEqual([]);
});

test('reads that share a connection each get their own answer, and a failure is only its own', async () => {
  const divide = compiledOnce((given) => sql`select ${60}::int / ${given('by')}::int as share`);
  const divisors = [1, 2, 0, 3, 4, 5, 6, 10, 12, 15, 20];

  const answers = await Promise.all(
    divisors.map((by) =>
      database
        .readTogether(async (db) => [...(await divide(db, { by: 1 })), ...(await divide(db, { by }))])
        .then(
          ([, { share }]) => share,
          ({ code }) => code,
        ),
    ),
  );

  expect(answers).toEqual(divisors.map((by) => (by ? 60 / by : '22012')));
});
