import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { migrations } from '@/server/migrations';

import { berlinTime } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const [userId, clubId, a, b, c] = Array.from({ length: 5 }, () => randomUUID());
const COURTS = { [a]: 'A', [b]: 'B', [c]: 'C' };

/** Series as 0.1.0 stored them, oldest first: a reason, the last day, and pieces of court, day and hours. */
const STORED = [
  ['Training', null, [[a, '03-02', 14, 16]]],
  ['Works', null, [[c, '03-02', 8, 22]]],
  [
    'Lluvia',
    null,
    [
      [a, '03-02', 10, 14],
      [a, '03-02', 16, 20],
      [b, '03-02', 10, 20],
    ],
  ],
  ['Rain', null, [[a, '03-03', 9, 10]]],
  ['Net', null, [[b, '03-23', 17, 19]]],
  [
    'Juniors',
    '2027-04-10',
    [
      [b, '03-23', 19, 20],
      [b, '04-06', 18, 20],
    ],
  ],
  [
    null,
    null,
    [
      [a, '03-04', 9, 10],
      [b, '03-04', 9, 10],
    ],
  ],
];

async function migrated(db) {
  await sql`create schema first_release; set local search_path = first_release, public`.execute(db);
  for (const [name, schema] of Object.entries(migrations)) if (name < '008') await schema.execute(db);
  await sql`insert into users (id, email, display_name, search_name, created_at)
    values (${userId}, 'a@example.org', 'Ana', 'ana', now())`.execute(db);
  await sql`insert into clubs values (${clubId}, 'Club', 'club', 'Europe/Berlin', '', '', '', 60, 1, 2, 2, 365, '{}',
    ${userId}, now())`.execute(db);
  for (const [id, name] of Object.entries(COURTS))
    await db.insertInto('courts').values({ id, clubId, name }).execute();
  const ids = [];
  for (const [age, [reason, weeklyUntil, pieces]] of STORED.entries()) {
    const series = {
      clubId,
      kind: 'block',
      seriesId: randomUUID(),
      reason,
      weeklyUntil,
      createdAt: berlinTime(age, '2027-03-01'),
    };
    const rows = pieces.map(([courtId, day, from, to]) => ({
      ...series,
      courtId,
      startsAt: berlinTime(from, `2027-${day}`),
      endsAt: berlinTime(to, `2027-${day}`),
    }));
    ids.push(await db.insertInto('reservations').values(rows).returning('id').execute());
  }
  await migrations['009_blocks'].execute(db);
  const blocks = await db
    .selectFrom('blocks')
    .innerJoin('series', 'series.id', 'seriesId')
    .select(['blocks.id', 'reason', 'kind', 'courtId', 'startsAt', 'endsAt'])
    .execute();
  const left = await db.selectFrom('reservations').select('id').execute();
  await sql`drop schema first_release cascade`.execute(db);
  return { ids, blocks, left };
}

test('the blocks of 0.1.0 become whole again, and closures for rain are told by their reason', async () => {
  const { ids, blocks, left } = await server.db.transaction().execute(migrated);
  const block = (reason, kind, courtId, day, from, to) => ({
    id: expect.any(String),
    reason,
    kind,
    courtId,
    startsAt: berlinTime(from, `2027-${day}`),
    endsAt: berlinTime(to, `2027-${day}`),
  });
  const expected = [
    block('Training', 'block', a, '03-02', 14, 16),
    block('Works', 'block', c, '03-02', 8, 22),
    { ...block('Lluvia', 'weather', a, '03-02', 10, 20), id: ids[2][0].id },
    { ...block('Lluvia', 'weather', b, '03-02', 10, 20), id: ids[2][2].id },
    block('Lluvia', 'weather', c, '03-02', 10, 20),
    block('Rain', 'block', a, '03-03', 9, 10),
    block('Net', 'block', b, '03-23', 17, 19),
    // The week between these two was removed by the admin, and stays free.
    block('Juniors', 'block', b, '03-23', 18, 20),
    block('Juniors', 'block', b, '04-06', 18, 20),
    block('', 'block', a, '03-04', 9, 10),
    block('', 'block', b, '03-04', 9, 10),
  ];
  expect(blocks).toEqual(expect.arrayContaining(expected));
  expect([blocks.length, left]).toEqual([expected.length, []]);
});
