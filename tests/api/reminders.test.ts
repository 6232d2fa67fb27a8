import { expect, test } from 'vitest';

import { berlinTime, book, on, openSession, TODAY, told, TOMORROW } from '../support/courtClub';
import { startServer } from '../support/server';
import { accept, agree, proposeTo } from '../support/social';
import { serverForFile } from '../support/suite';

const server = serverForFile();

async function sweepAt(hour: number | string, day: string) {
  server.clock.set(berlinTime(hour, day));
  await server.sweep();
}

const reminded = (people, type = 'booking.reminder') =>
  Promise.all(people.map(async (person) => (await told(person, type)).length));

const coming = async (person) => (await person.must('GET', '/me/reminders')).items;

const training = (capacity: number) => ({
  type: 'training',
  title: 'Serve clinic',
  description: '',
  start: berlinTime(18),
  end: berlinTime(20),
  registrationDeadline: berlinTime(17),
  capacity,
  format: 'individual',
});

test('the owner and the players are reminded 24 hours before, once, also across a restart', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [ana, ben] = members;
  const session = await openSession(ana, on(courts[0], 18));
  await ben.must('POST', `/bookings/${session.id}/join`);

  await sweepAt('17:59', TODAY);
  expect(await reminded(members)).toEqual([0, 0, 0]);
  await sweepAt(18, TODAY);
  expect(await reminded(members)).toEqual([1, 1, 0]);

  const restarted = await startServer({ now: berlinTime(19, TODAY), database: server.services.database });
  await restarted.sweep();
  await restarted.close();
  expect(await reminded(members)).toEqual([1, 1, 0]);
  expect((await told(ben, 'booking.reminder'))[0]).toMatchObject({
    params: { bookingId: session.id, start: session.start },
    names: { court: 'Court 1' },
  });
});

test('two servers that sweep at once remind once', async () => {
  const { members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  await book(members[0], on(courts[0], 18));
  const other = await startServer({ now: berlinTime(18, TODAY), database: server.services.database });
  await Promise.all([sweepAt(18, TODAY), other.sweep()]);
  await other.close();
  expect(await reminded(members)).toEqual([1]);
});

test('after downtime a reminder comes late, but never after the start', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  await book(members[0], on(courts[0], 12));
  await book(members[1], on(courts[0], 13));
  await sweepAt(12, TOMORROW);
  expect(await reminded(members)).toEqual([0, 1]);
});

test('there is none for a cancelled booking, a late one, a late joiner or a muted member', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dani', 'Eli'], { courts: 1 });
  const [cancelling, late, joiner, muted, owner] = members;
  await cancelling.must('DELETE', `/bookings/${(await book(cancelling, on(courts[0], 10))).id}`);
  await book(muted, on(courts[0], 11));
  await muted.must('PATCH', '/me', { notificationPrefs: { bookings: false } });
  const session = await openSession(owner, on(courts[0], 12));
  expect([...(await coming(cancelling)), ...(await coming(muted))]).toEqual([]);

  server.clock.set(berlinTime(14, TODAY));
  await book(late, on(courts[0], 13));
  await joiner.must('POST', `/bookings/${session.id}/join`);
  await server.sweep();
  expect(await reminded(members)).toEqual([0, 0, 0, 0, 1]);
});

test('a match with no court reminds those who were in a day ahead, unless they were alone', async () => {
  const { members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dani', 'Eli']);
  const [ana, ben, late, alone, slow] = members;
  const { id } = await agree(ana, [ben]);
  const lateOnes = [await proposeTo(ana, [late]), await proposeTo(alone, [slow])];
  expect(await coming(ben)).toMatchObject([{ params: { agreedMatchId: id, start: berlinTime(18) } }]);

  server.clock.set(berlinTime(19, TODAY));
  await accept(late, lateOnes[0].invitations[0]);
  await accept(slow, lateOnes[1].invitations[0]);
  await sweepAt(19, TODAY);
  await sweepAt(20, TODAY);
  expect(await reminded(members, 'agreedMatch.reminder')).toEqual([1, 1, 0, 0, 0]);
});

test('an event reminds those with a place, and not the waitlist', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Ben']);
  const event = await admin.must('POST', '/events', training(1));
  for (const member of members) await member.must('POST', `/events/${event.id}/register`);
  await sweepAt(18, TODAY);
  await sweepAt(19, TODAY);
  expect(await reminded(members, 'event.reminder')).toEqual([1, 0]);
});

test('a phone is given the reminders that the server will write, until they are due', async () => {
  const { admin, members, courts } = await server.foundClub(['Ana'], { courts: 1 });
  const [ana] = members;
  await ana.must('POST', `/events/${(await admin.must('POST', '/events', training(4))).id}/register`);
  await book(ana, on(courts[0], 10));

  const promised = await coming(ana);
  expect(promised.map(({ dueAt }) => dueAt)).toEqual([berlinTime(10, TODAY), berlinTime(18, TODAY)]);
  await sweepAt(18, TODAY);
  expect((await ana.inbox()).slice(0, 2).reverse()).toMatchObject(promised.map(({ dueAt, ...rest }) => rest));
  expect(await coming(ana)).toEqual([]);
});

test('an event that is postponed after its reminder gets a new one, once', async () => {
  const { admin, members } = await server.foundClub(['Ana']);
  const event = await admin.must('POST', '/events', training(4));
  await members[0].must('POST', `/events/${event.id}/register`);
  await sweepAt(18, TODAY);
  const start = berlinTime(18, '2027-03-05');
  await admin.must('PATCH', `/events/${event.id}`, { start, end: berlinTime(20, '2027-03-05') });
  expect((await coming(members[0])).map(({ params }) => params.start)).toEqual([start]);

  await sweepAt(18, '2027-03-04');
  await sweepAt(19, '2027-03-04');
  expect((await told(members[0], 'event.reminder')).map(({ params }) => params.start)).toEqual([
    start,
    event.start,
  ]);
});

test('a moved booking is reminded for its new start, unless that is less than 24 hours away', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  const [soon, later] = [await book(ana, on(courts[0], 10)), await book(ben, on(courts[0], 11))];
  await sweepAt(14, TODAY);
  await ana.must('PATCH', `/bookings/${soon.id}`, on(courts[0], 12));
  await ben.must('PATCH', `/bookings/${later.id}`, on(courts[0], 18));
  await sweepAt(18, TODAY);
  expect(await reminded(members)).toEqual([1, 2]);
});
