import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { shiftDay } from '@/lib/rules/clubTime';
import { transact } from '@/server/lib/platform/transactions';

import { clientOf } from '../support/client';
import { book, gridOf, on, openSession, TOMORROW } from '../support/courtClub';
import { untilWaiting } from '../support/locks';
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
const onEither = (member, index) => clientOf([server, second][index % 2].origin, member.token);
const bookOnEither = (member, wish, index) => onEither(member, index).send('POST', '/bookings', wish);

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

  it("a booking waits for another on its court and no other court's, and the club's other changes wait for it", async () => {
    const [day] = freshDays(1);
    const [{ clubId }] = (await admin.must('GET', '/me')).memberships;
    let held;

    await transact(server.services, { clubIds: [clubId], partIds: [courts[0].id] }, async ({ db }) => {
      await book(members[0], on(courts[1], 18, 19, day));
      held = [book(members[1], on(courts[0], 18, 19, day))];
      await untilWaiting(db, 1);
      held.push(admin.must('PATCH', `/clubs/${clubId}`, { description: 'By the sea' }));
      await untilWaiting(db, 2);
    });

    await Promise.all(held);
    expect((await gridOf(admin, day)).bookings).toHaveLength(2);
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

  it('eight members moving to one slot moves one, and the others keep their time', async () => {
    for (const day of freshDays(5)) {
      const movers = members.slice(0, 8);
      const own = await Promise.all(
        movers.map((member, index) => book(member, on(courts[0], 8 + index, 9 + index, day))),
      );
      const requests = movers.map((member, index) =>
        onEither(member, index).send('PATCH', `/bookings/${own[index].id}`, on(courts[1], 18, 19, day)),
      );
      expect(await tally(requests)).toEqual({ ok: 1, slot_taken: 7 });
      const { bookings } = await gridOf(admin, day);
      const kept = bookings.filter(({ id, start }) =>
        own.some((before) => before.id === id && before.start === start),
      );
      expect([bookings.length, kept.length]).toEqual([8, 7]);
    }
  });

  it('two series over the same weeks give each date to one of them', async () => {
    const days = freshDays(28);
    const wish = { ...on(courts[0], 18, 19, days[0]), weeklyUntil: days[27] };
    const single = on(courts[0], 18, 19, days[14]);
    const replies = await tally(
      [wish, wish, single].map((body, index) => bookOnEither(members[index], body, index)),
    );
    expect(Object.keys(replies).sort()).toEqual(['ok', 'slot_taken']);
    for (const index of [0, 7, 14, 21]) expect((await gridOf(admin, days[index])).bookings).toHaveLength(1);
  });

  it('one member’s bookings, series and moves stop at the fair-use caps', async () => {
    const peak = {
      days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
      from: '18:00',
      to: '22:00',
      maxPerWeek: 2,
    };
    const fair = await server.foundClub(['Ana', 'Ben'], { courts: 1, maxUpcomingBookings: 5, peak });
    const [[ana, ben], [court]] = [fair.members, fair.courts];
    const days = [0, 1, 2, 3, 4].map((index) => shiftDay(TOMORROW, index));

    const wishes = days.flatMap((day) => [
      on(court, 8, 9, day),
      { ...on(court, 9, 10, day), weeklyUntil: shiftDay(day, 14) },
    ]);
    await tally(wishes.map((wish, index) => bookOnEither(ana, wish, index >> 1)));
    expect((await ana.must('GET', '/bookings/held')).items).toHaveLength(5);

    const early = await Promise.all(days.slice(0, 3).map((day) => book(ben, on(court, 12, 13, day))));
    const intoPeak = days.map((day, index) =>
      early[index]
        ? onEither(ben, index).send('PATCH', `/bookings/${early[index].id}`, on(court, 18, 19, day))
        : bookOnEither(ben, on(court, 18, 19, day), index),
    );
    expect(await tally(intoPeak)).toEqual({ ok: 2, peak_limit: 3 });
  });
});
