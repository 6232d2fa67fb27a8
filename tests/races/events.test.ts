import { expect, test } from 'vitest';

import { enter, publishEvent } from '../support/clubEvents';
import { gridOf, on, told } from '../support/courtClub';
import { untilWaiting } from '../support/locks';
import { serverForFile } from '../support/suite';

const server = serverForFile();

test('capacity holds when twelve register at once, and when all with a place withdraw at once', async () => {
  const { admin, members } = await server.foundClub(Array.from({ length: 12 }, (_, n) => `Player ${n}`));
  const event = await publishEvent(admin, { capacity: 3 });
  const read = () => admin.must('GET', `/events/${event.id}`);

  const replies = await Promise.all(members.map((member) => enter(member, event)));
  const placed = members.filter((_, n) => replies[n].body.status === 'registered');
  expect(placed).toHaveLength(3);
  const nextInLine = (await read()).registrations.slice(3, 6);

  await Promise.all(placed.map((member) => member.must('DELETE', `/events/${event.id}/register`)));
  const after = await read();
  expect(after).toMatchObject({ registeredCount: 3, waitlistedCount: 6 });
  expect(after.registrations.slice(0, 3)).toEqual(
    nextInLine.map((entry) => ({ ...entry, status: 'registered' })),
  );
  expect((await Promise.all(members.map((member) => told(member, 'event.promoted')))).flat()).toHaveLength(3);
});

test('an event that takes the courts while members book them leaves no overlap, and cancels nobody unseen', async () => {
  const names = Array.from({ length: 6 }, (_, n) => `Player ${n}`);
  const { admin, members, courts } = await server.foundClub(names, { courts: 6 });
  const { start, end } = on(courts[0], 18, 20);
  const event = {
    type: 'camp',
    title: 'Camp',
    capacity: 8,
    start,
    end,
    courtIds: courts.map(({ id }) => id),
  };
  const [published, ...booked] = await Promise.all([
    admin.send('POST', '/events', { ...event, cancelBookings: [] }),
    ...members.map((member, n) => member.send('POST', '/bookings', on(courts[n], 19))),
  ]);
  const { bookings, blocks } = await gridOf(admin);
  const outcome = [published.status, blocks.length, bookings.length, ...booked.map(({ status }) => status)];
  expect([
    [201, 6, 0, ...names.map(() => 409)],
    [409, 0, 6, ...names.map(() => 201)],
  ]).toContainEqual(outcome);
});

test('the database refuses a booking under a block that has yet to commit', async () => {
  const { club, admin, courts } = await server.foundClub([], { courts: 2 });
  const booking = await admin.must('POST', '/bookings', on(courts[0], 10));
  const { seriesId } = await admin.must('POST', '/blocks', { ...on(courts[1], 12), reason: 'Raking' });
  const { start: startsAt, end: endsAt } = on(courts[1], 18);
  const wanted = { startsAt, endsAt };

  let move;
  await server.db.transaction().execute(async (db) => {
    await db.updateTable('blockTimes').set(wanted).where('seriesId', '=', seriesId).execute();
    move = server.db
      .updateTable('reservations')
      .set({ ...wanted, courtId: courts[1].id })
      .where((where) => where.and({ id: booking.id, clubId: club.id }))
      .execute()
      .catch(({ code }) => code);
    await untilWaiting(db, 1);
  });
  expect(await move).toBe('23P01');
});
