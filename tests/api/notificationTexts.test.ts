import { expect, test } from 'vitest';

import { notificationText } from '@/lib/i18n/notificationText';

import { on, openSession } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

test('a cancellation says who cancelled and why, and the reason reaches only those on the booking', async () => {
  const { admin, members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 1 });
  const [ana, ben, cleo] = members;
  const newest = async (member) => notificationText((await member.inbox())[0], 'en');
  const rainedOff = await openSession(ana, on(courts[0], 10));
  const calledOff = await openSession(ana, on(courts[0], 12));
  await ben.must('POST', `/bookings/${calledOff.id}/join`);
  await cleo.must('POST', `/bookings/${rainedOff.id}/join`);
  await ana.must('DELETE', `/bookings/${rainedOff.id}/players/${cleo.id}`);

  await admin.must('DELETE', `/bookings/${rainedOff.id}`, { reason: 'Rain, 100% %{court}' });
  await ana.must('DELETE', `/bookings/${calledOff.id}`);

  expect(await newest(ana)).toBe(
    'The booking on Court 1, Tue 2 Mar, 10:00, was cancelled by Club Admin: Rain, 100% %{court}',
  );
  expect(await newest(ben)).toBe('The booking on Court 1, Tue 2 Mar, 12:00, was cancelled by Ana');
  expect((await cleo.inbox())[0]).toMatchObject({ type: 'session.removed', names: { reason: null } });
});

test('a deleted team is known by its captain, since its name is gone', async () => {
  const [ana, ben] = (await server.foundClub(['Ana', 'Ben'])).members;
  const team = await ana.must('POST', '/teams', { name: 'Diggers', memberIds: [ben.id] });
  await ben.must('POST', `/teams/${team.id}/accept`);
  await ana.must('DELETE', `/teams/${team.id}`);

  expect(notificationText((await ben.inbox())[0], 'en')).toBe('Your team with Ana was deleted');
});
