import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayRange } from '@/lib/rules/clubTime';

import { anyDayInAnyZone, anyHours, daily } from '../support/clubTimes';
import { gridOf } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const HOUR = 3_600_000;
const overlap = (one, other) =>
  one.courtId === other.courtId && one.start < other.end && other.start < one.end;

const anyStep = fc.record({
  action: fc.constantFrom(
    ...Array(6).fill('book'),
    'join',
    'join',
    'join',
    'leave',
    'cancel',
    'resize',
    'block',
    'unblock',
    'hours',
    'wait',
  ),
  who: fc.nat(3),
  pick: fc.nat(1000),
  size: fc.integer({ min: 1, max: 3 }),
  flag: fc.boolean(),
  hours: anyHours,
});

/** The request for a step and, where a plain reading of the rules settles it, whether it must succeed. */
function requestFor({ action, pick, size, flag, hours }, { club, grid, me, now }) {
  const choose = (items, salt = 1) => items[Math.floor(pick / salt) % items.length];
  const [slot, booking, block] = [choose(grid.slots), choose(grid.bookings), choose(grid.blocks)];
  const isAhead = (instant) => Date.parse(instant) > now;
  if (action === 'hours')
    return {
      request: ['PATCH', `/clubs/${club.id}`, { openingHours: daily(...hours), cancelBookings: flag }],
      succeeds: true,
    };
  if (action === 'unblock') return block && { request: ['DELETE', `/blocks/${block.id}`], succeeds: true };
  if (action === 'book' || action === 'block') {
    if (!slot) return;
    const end = new Date(Date.parse(slot.start) + size * club.slotMinutes * 60_000).toISOString();
    const time = { courtId: choose(grid.courts, 100).id, start: slot.start, end };
    if (action === 'block')
      return { request: ['POST', '/blocks', { ...time, reason: 'Works', cancelBookings: flag }] };
    const held = grid.bookings.filter(({ owner, start }) => owner.id === me.id && isAhead(start));
    const isFree = ![...grid.bookings, ...grid.blocks].some((taken) => overlap(taken, time));
    return {
      request: ['POST', '/bookings', { ...time, isOpenSession: flag, playersNeeded: 1 + (pick % 2) }],
      succeeds: isAhead(time.start) && size <= 2 && end <= grid.slots.at(-1).end && isFree && held.length < 2,
    };
  }
  if (!booking) return;
  const path = `/bookings/${booking.id}`;
  const isMine = booking.owner.id === me.id;
  const hasPlace = booking.isOpenSession && booking.players.length < booking.playersNeeded;
  return {
    join: {
      request: ['POST', `${path}/join`],
      succeeds:
        isAhead(booking.start) && !isMine && (hasPlace || booking.players.some(({ id }) => id === me.id)),
    },
    leave: { request: ['POST', `${path}/leave`], succeeds: isAhead(booking.start) && !isMine },
    resize: {
      request: ['PATCH', path, { playersNeeded: size }],
      succeeds: isAhead(booking.start) && isMine && size >= booking.players.length,
    },
    cancel: { request: ['DELETE', path], succeeds: isMine && now <= Date.parse(booking.start) - 2 * HOUR },
  }[action];
}

it('no run of operations, in any zone and hours, makes an overlap or breaks a limit', async () => {
  const outcomes = new Set();
  const anyRun = [
    anyDayInAnyZone,
    anyHours,
    fc.constantFrom(30, 60),
    fc.array(anyStep, { minLength: 45, maxLength: 60 }),
  ];

  async function run({ timeZone, day }, hours, slotMinutes, steps) {
    server.clock.set(new Date(Date.parse(dayRange(day, timeZone).start) - HOUR));
    const settings = { courts: 2, timeZone, slotMinutes, openingHours: daily(...hours) };
    const { club, admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan'], settings);
    let grid = await gridOf(admin, day);

    for (const step of steps) {
      if (step.action === 'wait') server.clock.advance({ hours: step.size });
      const now = server.clock().getTime();
      const me = ['block', 'unblock', 'hours'].includes(step.action) ? admin : members[step.who];
      const attempt = requestFor(step, { club, grid, me, now });
      if (!attempt) continue;
      const { status, code } = await me.send(...attempt.request);
      outcomes.add(code ?? step.action);
      expect(status).toBeLessThan(500);
      if ('succeeds' in attempt) expect(status < 300, `${step.action} gave ${code}`).toBe(attempt.succeeds);

      const before = grid;
      grid = await gridOf(admin, day);
      if (status >= 300) expect(grid).toEqual(before);
      if (step.action === 'hours' && !step.flag) expect(grid.bookings).toEqual(before.bookings);
      const taken = [...grid.bookings, ...grid.blocks];
      expect(taken.filter((one) => taken.some((other) => other !== one && overlap(one, other)))).toEqual([]);
      for (const { owner, players, playersNeeded } of grid.bookings) {
        expect(players.length).toBeLessThanOrEqual(playersNeeded);
        const held = grid.bookings.filter(
          (other) => other.owner.id === owner.id && Date.parse(other.start) > now,
        );
        expect(held.length).toBeLessThanOrEqual(2);
      }
    }
  }

  await fc.assert(fc.asyncProperty(...anyRun, run), { seed: 20271031, numRuns: 14, endOnFailure: true });
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'book',
      'join',
      'cancel',
      'block',
      'slot_taken',
      'daily_limit',
      'session_full',
      'past_cutoff',
    ]),
  );
}, 120_000);
