import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { shiftDay } from '@/lib/rules/clubTime';

import { clientOf } from '../support/client';
import { gridOf, on, openSession, TOMORROW } from '../support/courtClub';
import { startServer } from '../support/server';
import { serverForFile } from '../support/suite';

const server = serverForFile();
let admin, members, courts, second;

beforeAll(async () => {
  const names = Array.from({ length: 50 }, (_, index) => `Member ${index}`);
  ({ admin, members, courts } = await server.foundClub(names, { courts: 2 }));
  const { database, settings, clock } = server.services;
  second = await startServer({ database, settings, services: { clock } });
}, 60_000);
afterAll(() => second.close());

/** One server commits its own bookings in groups, so it takes two for transactions to race. */
const bookOnEither = (member, wish, index) =>
  clientOf([server, second][index % 2].origin, member.token).send('POST', '/bookings', wish);

let daysUsed = 0;
const freshDays = (count) => Array.from({ length: count }, () => shiftDay(TOMORROW, daysUsed++));

/** How many replies there were of each kind. A deadlock would show as a server fault. */
async function tally(requests) {
  const counts = {};
  for (const { code = 'ok' } of await Promise.all(requests)) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

describe('racing', { timeout: 120_000 }, () => {
  it('50 members for one slot leaves one booking in each of 40 rounds, with no deadlock', async () => {
    for (const day of freshDays(40)) {
      // All three lengths cover 18:00 to 19:00.
      const wishes = [on(courts[0], 18, 19, day), on(courts[0], 17, 19, day), on(courts[0], 18, 20, day)];
      const requests = members.map((member, index) => bookOnEither(member, wishes[index % 3], index));
      expect(await tally(requests)).toEqual({ ok: 1, slot_taken: 49 });
      expect((await gridOf(admin, day)).bookings).toHaveLength(1);
    }
  });

  it('one member for twelve free slots stops at the daily limit', async () => {
    for (const day of freshDays(10)) {
      const wishes = Array.from({ length: 12 }, (_, index) =>
        on(courts[index % 2], 8 + index, 9 + index, day),
      );
      expect(await tally(wishes.map((wish, index) => bookOnEither(members[0], wish, index)))).toEqual({
        ok: 2,
        daily_limit: 10,
      });
    }
  });

  it('twelve members for the last place seats one', async () => {
    for (const day of freshDays(10)) {
      const { id } = await openSession(admin, on(courts[0], 18, 19, day), 2);
      await members[49].must('POST', `/bookings/${id}/join`);
      const requests = members.slice(0, 12).map((member) => member.send('POST', `/bookings/${id}/join`));
      expect(await tally(requests)).toEqual({ ok: 1, session_full: 11 });
      expect((await admin.must('GET', `/bookings/${id}`)).players).toHaveLength(2);
    }
  });

  it('a block and a booking for one hour stores exactly one', async () => {
    for (const [round, day] of freshDays(20).entries()) {
      const hour = on(courts[0], 18, 19, day);
      const sends = [
        () => admin.send('POST', '/blocks', { ...hour, reason: 'Works' }),
        () => members[0].send('POST', '/bookings', hour),
      ];
      if (round % 2) sends.reverse();
      expect(await tally(sends.map((send) => send()))).toEqual({ ok: 1, slot_taken: 1 });
      const { bookings, blocks } = await gridOf(admin, day);
      expect([...bookings, ...blocks]).toHaveLength(1);
    }
  });

  it('bookings against a rain closure leaves none standing', async () => {
    for (const day of freshDays(10)) {
      const { start, end } = on(courts[0], 8, 22, day);
      const wish = (index) =>
        members[index].send('POST', '/bookings', on(courts[1], 8 + index, 9 + index, day));
      const rain = () =>
        admin.must('POST', '/blocks', { allCourts: true, start, end, reason: 'Rain', cancelBookings: true });
      const [early, block, late] = await Promise.all([
        tally([0, 1, 2, 3].map(wish)),
        rain(),
        tally([4, 5, 6, 7].map(wish)),
      ]);
      expect((early.ok ?? 0) + (late.ok ?? 0)).toBe(block.cancelledBookings);
      expect((await gridOf(admin, day)).bookings).toEqual([]);
    }
  });
});
