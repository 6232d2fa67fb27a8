import { expect, test } from 'vitest';

import { ALWAYS_OPEN, busyClub, PLAYERS } from './support/play';
import { emptyStorage, launch } from './support/program';

/** `npm run stress` asks for more. */
const KILLS = Number(process.env.KILLS ?? 5);

test.each(['embedded', 'postgres'] as const)(
  `${KILLS} kills during bookings and confirmations lose nothing acknowledged (%s)`,
  async (engine) => {
    const storage = await emptyStorage(engine);
    let server = await launch(storage);
    const club = busyClub(await server.foundClub(PLAYERS, ALWAYS_OPEN));

    for (let kill = 0; kill < KILLS; kill++) {
      // The kill follows an acknowledgement at once, while the other players' writes are in flight.
      const enough = club.count() + 6 + ((kill * 7) % 11);
      const players = PLAYERS.map(async (_, index) => {
        while (club.count() < enough) await club.playRound(server, index);
      });
      await Promise.race(players);
      await server.stop('SIGKILL');
      for (const outcome of await Promise.allSettled(players)) {
        // Fetch fails with a TypeError when its connection is lost. Any other failure is the server's refusal.
        if (outcome.status === 'rejected') expect(outcome.reason).toBeInstanceOf(TypeError);
      }
      server = await launch(storage);
    }

    expect(club.count()).toBeGreaterThan(KILLS * 6);
    await club.expectNothingLost(server);
  },
);
