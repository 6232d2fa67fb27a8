import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { connectDatabase } from '@/server/lib/platform/database/open';

import { startCluster } from '../support/cluster';
import { openLine } from '../support/line';
import { ALWAYS_OPEN, busyClub, nthHour, PLAYERS } from './support/play';
import { eventually, launch, scratchFolder } from './support/program';

test('PostgreSQL restarts under load: clear 503s, then recovery and a resync, on the same server', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const server = await launch({ DATA_DIR: scratchFolder(), DATABASE_URL: cluster.url });
  const founded = await server.foundClub(PLAYERS, ALWAYS_OPEN);
  const { admin, courts } = founded;
  const club = busyClub(founded);
  const health = async () => (await fetch(`${server.origin}/health`)).status;
  const failures = new Set<string>();

  for (const [round, mode] of (['fast', 'immediate'] as const).entries()) {
    const live = await admin.listen(founded.club.id);
    const hour = nthHour(700 + round, courts[0]);
    const grid = () => admin.send('GET', `/courts/availability?date=${hour.start.slice(0, 10)}`);
    await grid();
    let playing = true;
    const players = PLAYERS.map(async (_, index) => {
      while (playing) {
        await club.playRound(server, index).catch((error) => {
          failures.add(/\d{3} {"error":{"code":"\w+"/.exec(error.message)?.[0] ?? error.message);
          return sleep(250);
        });
      }
    });
    async function moreWrites() {
      const before = club.count();
      await eventually(() => expect(club.count()).toBeGreaterThan(before + 10));
    }

    await moreWrites();
    await cluster.stop(mode);
    expect(await health()).toBe(503);
    expect(await grid()).toMatchObject({ status: 503, code: 'unavailable' });

    await cluster.start();
    await live.next('resync');
    await moreWrites();
    playing = false;
    await Promise.all(players);

    expect(await health()).toBe(200);
    const booking = await admin.must('POST', '/bookings', hour);
    await live.next('slot.changed', (event) => JSON.stringify(event).includes(booking.id));
    expect((await grid()).body.bookings).toContainEqual(expect.objectContaining({ id: booking.id }));
  }

  expect([...failures]).toEqual(['503 {"error":{"code":"unavailable"']);
  await club.expectNothingLost(server);
});

test('a listening connection that goes quiet is replaced, and the gap is reported', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const url = new URL(cluster.url);
  const line = await openLine(cluster.url);
  url.host = new URL(line.origin).host;
  const database = await connectDatabase({ url: url.href });
  onTestFinished(() => database.close().finally(line.close));
  let gaps = 0;
  await database.listen(
    'quiet',
    () => {},
    () => gaps++,
  );

  line.silence();

  await expect(database.caughtUp()).rejects.toThrow(/terminated/);
  await eventually(() => expect(gaps).toBe(1));
  await database.caughtUp();
});
