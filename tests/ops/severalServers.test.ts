import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '@/server/lib/platform/database/open';
import { takeLocks } from '@/server/lib/platform/transactions';
import { closeCodes } from '@/types/live';

import { ALWAYS_OPEN, confirmedMatches, nthHour, singles } from './support/play';
import { codeIn, emptyStorage, eventually, launch, outboxOf, scratchFolder } from './support/program';

/** Three servers that start together on one empty database, each with a folder of its own. */
async function startTogether() {
  const { DATABASE_URL } = await emptyStorage('postgres');
  const servers = await Promise.all(
    [1, 2, 3].map(async () => {
      const env = {
        DATABASE_URL,
        DATA_DIR: scratchFolder(),
        JWT_SECRET: 'one secret that all three servers share',
      };
      return { env, ...(await launch(env)) };
    }),
  );
  return { servers, url: DATABASE_URL };
}

test('a booking on one server is heard and seen on another, and only one of them wins a slot', async () => {
  const { servers } = await startTogether();
  const [one, other] = servers;
  const { club, admin, members, courts } = await one.foundClub(['Ana', 'Ben', 'Cleo'], ALWAYS_OPEN);
  const live = await other.as(admin).listen(club.id);

  for (let round = 0; round < 20; round++) {
    const hour = nthHour(round, courts[0]);
    const gridOn = (server) =>
      server.as(admin).must('GET', `/courts/availability?date=${hour.start.slice(0, 10)}`);
    await Promise.all(servers.map(gridOn));
    const replies = await Promise.all(
      servers.map((server, at) => server.as(members[at]).send('POST', '/bookings', hour)),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    const { id } = replies.find(({ status }) => status === 201).body;
    for (const { bookings } of await Promise.all(servers.map(gridOn))) {
      expect(bookings).toContainEqual(expect.objectContaining({ id }));
    }
    await live.next('slot.changed', (event) => JSON.stringify(event).includes(id));
  }
});

test('a sign-out or removal on one server takes effect on another at once', async () => {
  const [one, other] = (await startTogether()).servers;
  const { club, admin, members } = await one.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members.map(other.as);
  const sockets = [await ana.listen(club.id), await ben.listen(club.id)];

  await one.as(ana).must('POST', '/auth/logout');
  expect((await ana.send('GET', '/me')).status).toBe(401);
  await admin.must('PATCH', `/members/${ben.id}`, { status: 'left' });
  expect((await ben.send('GET', '/ranking')).status).toBe(403);

  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([
    closeCodes.signedOut,
    closeCodes.notAMember,
  ]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong codes spread over the servers, the right one gets %i', async (wrongTries, status) => {
  const { servers } = await startTogether();
  const details = { email: 'ana@example.com', displayName: 'Ana' };
  await servers[0].nobody.must('POST', '/auth/code', details);
  const code = codeIn(outboxOf(servers[0].env)[0]);
  const redeem = (at: number, tried: string) =>
    servers[at % servers.length].nobody.send('POST', '/auth/code', { ...details, code: tried });

  await Promise.all(
    Array.from({ length: wrongTries }, (_, at) => redeem(at, code === '000000' ? '000001' : '000000')),
  );

  expect((await redeem(2, code)).status).toBe(status);
});

test('timed work is done once, though every server sweeps', async () => {
  const { servers, url } = await startTogether();
  const { members } = await servers[0].foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  const MATCHES = 40;
  for (let n = 0; n < MATCHES; n++) await ana.must('POST', '/matches', singles(ana, ben));
  const { db, close } = await openDatabase({ url });
  onTestFinished(close);

  await sql`update matches set confirms_at = confirms_at - interval '49 hours'`.execute(db);

  await eventually(async () => {
    expect(await confirmedMatches(ana)).toHaveLength(MATCHES);
  });
  expect((await confirmedMatches(ana)).flatMap(({ steps }) => steps)).toHaveLength(MATCHES);
  for (const server of servers) {
    const { ranked } = await server.as(ana).must('GET', '/ranking');
    expect(ranked.map(({ ratedMatches }) => ratedMatches)).toEqual([MATCHES, MATCHES]);
    expect(server.output.stdout).not.toContain('"level":50');
  }
});

test("a server that freezes holding a club's lock holds up no other club, and that one only until it is cut off", async () => {
  const { servers, url } = await startTogether();
  const names = Array.from({ length: 12 }, (_, index) => `Player ${index}`);
  const [stuck, free] = [
    await servers[0].foundClub(names, ALWAYS_OPEN),
    await servers[0].foundClub([], ALWAYS_OPEN),
  ];
  const { db, close } = await openDatabase({ url });
  onTestFinished(close);
  const frozen = await db.startTransaction().execute();
  await takeLocks(frozen, { clubIds: [stuck.club.id] });

  let answered = 0;
  const waiting = stuck.members.map((member) =>
    member.must('POST', '/invite-links', {}).then(() => answered++),
  );
  await eventually(async () => {
    expect((await sql`select from pg_locks where not granted`.execute(db)).rows).not.toHaveLength(0);
  });
  await free.admin.must('POST', '/bookings', nthHour(0, free.courts[0]));
  expect(answered).toBe(0);

  await Promise.all(waiting);
  await expect(sql`select`.execute(frozen)).rejects.toThrow();
  await frozen
    .rollback()
    .execute()
    .catch(() => {});
});
