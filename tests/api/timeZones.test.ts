import { expect, test } from 'vitest';

import { clockOf, dayOf } from '@/lib/rules/clubTime';
import { offsetsFrom } from '@/lib/rules/zoneOffsets';

import { daily } from '../support/clubTimes';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const hours = (start: string, count = 1) => ({
  start: new Date(start).toISOString(),
  end: new Date(Date.parse(start) + count * 3_600_000).toISOString(),
});
const onClock = (timeZone: string) => (instant: string) =>
  `${dayOf(instant, timeZone)} ${clockOf(instant, timeZone)}`;

test.each([
  ['America/Vancouver', '15:00'],
  ['America/Edmonton', '14:00'],
  ['Europe/Berlin', '07:00'],
])('in %s the club opens at %s UTC on 10 December 2027, and its offsets say so', async (timeZone, utc) => {
  const { club, admin } = await server.foundClub([], { timeZone: timeZone.toUpperCase(), courts: 1 });
  const [{ start, label }] = (await admin.must('GET', '/courts/availability?date=2027-12-10')).slots;
  expect({ start, label, timeZone: club.timeZone }).toEqual({
    start: `2027-12-10T${utc}:00.000Z`,
    label: '08:00',
    timeZone,
  });

  // As a phone would that has never heard of the zone.
  const offsetAt = offsetsFrom((await admin.must('GET', `/clubs/${club.id}`)).zoneOffsets, 'Not/Known');
  expect(new Date(Date.parse(start) + offsetAt(Date.parse(start))).toISOString()).toContain('T08:00');
});

test.each(['Europe/London', 'Europe/Athens', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'moved to %s, all that is to come keeps its time on the clock',
  async (timeZone) => {
    const { club, admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 2 });
    const [ana, ben] = members;
    const courtId = courts[0].id;
    const played = await ana.must('POST', '/bookings', { courtId, ...hours('2027-03-01T09:00+01:00') });
    const first = await ana.must('POST', '/bookings', { courtId, ...hours('2027-03-20T10:00+01:00') });
    const next = await ben.must('POST', '/bookings', { courtId, ...hours('2027-03-20T11:00+01:00') });
    const weekly = { ...hours('2027-03-20T12:00+01:00'), weeklyUntil: '2027-04-10' };
    await admin.must('POST', '/blocks', { courtId, reason: 'Juniors', ...weekly });
    const training = { type: 'training', title: 'Drills', capacity: 8, courtIds: [courts[1].id] };
    const event = await admin.must('POST', '/events', { ...training, ...hours('2027-07-01T18:00+02:00', 2) });
    await ana.must('POST', '/invitations', {
      kind: 'match',
      userId: ben.id,
      proposedAt: '2027-06-01T17:00:00Z',
    });
    for (const { start, end } of [first, next]) await admin.must('PUT', '/watches', { courtId, start, end });
    server.clock.advance({ days: 2 });

    async function plansIn(zone: string) {
      const things = [
        await ana.must('GET', `/bookings/${first.id}`),
        await ana.must('GET', `/bookings/${next.id}`),
        await ana.must('GET', `/events/${event.id}`),
        ...(await admin.must('GET', '/blocks')).items,
        ...(await admin.must('GET', '/watches')).items,
        ...(await ben.must('GET', '/invitations')).items,
        ...(await ben.inbox()).map(({ params }) => params),
      ];
      return things.flatMap(({ start, end, registrationDeadline }) =>
        [start, end, registrationDeadline].filter(Boolean).map(onClock(zone)),
      );
    }
    const before = await plansIn('Europe/Berlin');
    expect(before.length).toBeGreaterThan(20);

    expect((await admin.must('PATCH', `/clubs/${club.id}`, { timeZone })).timeZone).toBe(timeZone);

    expect(await plansIn(timeZone)).toEqual(before);
    expect((await ana.must('GET', `/bookings/${played.id}`)).start).toBe(played.start);
  },
);

test('when the clock jumps ahead onto a booking under way, both keep their times on the clock', async () => {
  const founded = await server.foundClub(['Ana'], { courts: 1, openingHours: daily('08:00', '22:00') });
  const { club, admin, members, courts } = founded;
  const book = (start: string) =>
    members[0].must('POST', '/bookings', { courtId: courts[0].id, ...hours(start) });
  await book('2027-03-01T10:00+01:00');
  await book('2027-03-01T11:00+01:00');
  server.clock.set('2027-03-01T10:30+01:00');

  await admin.must('PATCH', `/clubs/${club.id}`, { timeZone: 'Europe/Athens' });

  const { bookings } = await admin.must('GET', '/courts/availability?date=2027-03-01');
  expect(bookings.map(({ start }) => clockOf(start, 'Europe/Athens')).sort()).toEqual(['10:00', '11:00']);
});

test.each([
  ['barcelona', 'Europe/Madrid'],
  ['Milan', 'Europe/Rome'],
  [' MUMBAI ', 'Asia/Kolkata'],
  ['san francisco', 'America/Los_Angeles'],
  ['río de janeiro', 'America/Sao_Paulo'],
  ['España', 'Europe/Madrid'],
  ['Europe/Berlin', 'Europe/Berlin'],
  ['utc', 'UTC'],
])('a search for "%s" finds %s first', async (q, timeZone) => {
  const visitor = await server.signUp('Ana');
  const { items } = await visitor.must('GET', `/time-zones?q=${encodeURIComponent(q)}`);
  expect(items[0].timeZone).toBe(timeZone);
});
