import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { dayRange, shiftDay } from '@/lib/rules/clubTime';

import { anyDayInAnyZone, anyHours, daily } from '../support/clubTimes';
import { gridOf, on, TODAY } from '../support/courtClub';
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
      expect(
        grid.bookings.filter((one) => taken.some((other) => other !== one && overlap(one, other))),
      ).toEqual([]);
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

const CAPS = {
  maxUpcomingBookings: 5,
  maxGuests: 2,
  peak: { days: ['mon', 'tue', 'wed'], from: '18:00', to: '20:00', maxPerWeek: 2 },
};

const anyWrite = fc.record({
  action: fc.constantFrom(
    'book',
    'book',
    'series',
    'give',
    'move',
    'move',
    'move',
    'guests',
    'join',
    'cancel',
    'block',
    'wait',
  ),
  who: fc.nat(1),
  pick: fc.nat(1000),
  days: fc.constantFrom(0, 1, 2, 7, 8, 14),
  hour: fc.integer({ min: 16, max: 20 }),
  size: fc.integer({ min: 1, max: 2 }),
  scope: fc.constantFrom('one', 'later'),
});

/** What the rows must never show, worked out apart from the rules' own code. Berlin is on UTC+1 throughout. */
function brokenIn(rows, now) {
  const local = ({ start }) => new Date(Date.parse(start) + HOUR);
  const dayOf = (row) => Math.floor(local(row) / (24 * HOUR));
  const isPeak = (row) =>
    [1, 2, 3].includes(local(row).getUTCDay()) &&
    local(row).getUTCHours() < 20 &&
    new Date(row.end).getUTCHours() + 1 > 18;
  const most = (items, keyOf) =>
    Math.max(0, ...items.map((one) => items.filter((other) => keyOf(one) === keyOf(other)).length));
  const bookings = rows.filter(({ ownerId }) => ownerId);
  const ahead = bookings.filter(({ start }) => Date.parse(start) > now);
  const counted = ({ byAdmin }) => !byAdmin;
  return Object.entries({
    overlap: bookings.some((one) => rows.some((other) => other !== one && overlap(one, other))),
    daily: most(ahead, (row) => row.ownerId + dayOf(row)) > 2,
    upcoming: most(ahead.filter(counted), ({ ownerId }) => ownerId) > CAPS.maxUpcomingBookings,
    peak:
      most(bookings.filter(counted).filter(isPeak), (row) => row.ownerId + Math.floor((dayOf(row) + 3) / 7)) >
      2,
    places: bookings.some(
      (row) => row.guestCount > CAPS.maxGuests || row.guestCount + row.joined > row.playersNeeded,
    ),
  }).flatMap(([rule, isBroken]) => (isBroken ? rule : []));
}

it('no run of series, moves, guests and bookings for members makes an overlap or breaks a cap', async () => {
  const outcomes = new Set();

  async function run(steps) {
    server.clock.set(on({}, 8, 9, TODAY).start);
    const { club, admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 2, ...CAPS });
    const times = ['id', 'courtId', 'startsAt as start', 'endsAt as end'] as const;
    const stored = async () => [
      ...(await server.db
        .selectFrom('reservations')
        .select([...times, 'ownerId', 'byAdmin', 'guestCount', 'playersNeeded'])
        .select(sql`(select count(*) from booking_players where booking_id = id)`.as('joined'))
        .where((where) => where.and({ clubId: club.id, status: 'confirmed' }))
        .orderBy('startsAt')
        .orderBy(sql`court_id = ${courts[0].id}`)
        .execute()),
      ...(await server.db
        .selectFrom('blocks')
        .select(times)
        .where('clubId', '=', club.id)
        .orderBy('id')
        .execute()),
    ];
    let rows = [];

    for (const { action, who, pick, days, hour, size, scope } of steps) {
      const me = members[who];
      const day = shiftDay(TODAY, days);
      const time = on(courts[pick % 2], hour, hour + size, day);
      const weekly = { ...time, weeklyUntil: shiftDay(day, 7 * size) };
      const choices = rows.filter(({ ownerId }) => ownerId && (ownerId === me.id) !== (action === 'join'));
      const path = `/bookings/${choices[pick % choices.length]?.id}`;
      if (action === 'wait') server.clock.advance({ hours: 6 * size });
      const request = {
        book: [me, 'POST', '/bookings', { ...time, isOpenSession: true, playersNeeded: size }],
        series: [me, 'POST', '/bookings', weekly],
        give: [admin, 'POST', '/bookings', { ...(scope === 'one' ? time : weekly), ownerId: me.id }],
        block: [admin, 'POST', '/blocks', { ...time, reason: 'Works', cancelBookings: scope === 'one' }],
        ...(choices.length > 0 && {
          move: [me, 'PATCH', path, { ...time, scope }],
          guests: [me, 'PATCH', path, { guests: Array(pick % 4).fill('Guest'), scope }],
          join: [me, 'POST', `${path}/join`],
          cancel: [me, 'DELETE', path, { scope }],
        }),
      }[action];
      if (!request) continue;
      const { status, code } = await request[0].send(...request.slice(1));
      outcomes.add(code ?? action);
      expect(status).toBeLessThan(500);

      const before = rows;
      rows = await stored();
      if (status >= 300) expect(rows).toEqual(before);
      if (action === 'move') expect(rows).toHaveLength(before.length);
      expect(brokenIn(rows, server.clock().getTime()), action).toEqual([]);
    }
  }

  const anyRun = fc.array(anyWrite, { minLength: 50, maxLength: 60 });
  await fc.assert(fc.asyncProperty(anyRun, run), { seed: 20270328, numRuns: 6, endOnFailure: true });
  const done = ['series', 'give', 'move', 'guests', 'join', 'cancel', 'block'];
  const refused = [
    'slot_taken',
    'daily_limit',
    'upcoming_limit',
    'peak_limit',
    'guest_limit',
    'session_full',
  ];
  expect([...outcomes]).toEqual(expect.arrayContaining([...done, ...refused]));
}, 120_000);
