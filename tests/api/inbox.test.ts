import { expect, test } from 'vitest';

import { notificationText } from '@/lib/i18n/notificationText';
import { notificationTypes } from '@/types/notices';

import { berlinTime, book, on, openSession, told } from '../support/courtClub';
import { accept, ask, propose } from '../support/social';
import { NOW, serverForFile } from '../support/suite';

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

test.each(['en', 'es', 'it'] as const)(
  'every type of notification has its own sentence in %s',
  (language) => {
    const [ana, ben] = ['Ana', 'Ben'].map((displayName) => ({
      id: displayName,
      displayName,
      photoUrl: null,
    }));
    const match = { teamA: [ana], teamB: [ben], sets: [{ a: 21, b: 9 }], playedAt: NOW, mySide: 'B' };
    const names: any = {
      actor: ana,
      user: ben,
      club: 'C',
      court: 'K',
      event: 'E',
      team: 'T',
      news: 'N',
      match,
    };
    const params = { start: NOW, end: berlinTime(20), formerStart: berlinTime(9) };
    const sentences = notificationTypes.map((type) =>
      notificationText({ type, names, params, timeZone: 'UTC' }, language),
    );
    expect(sentences.filter((sentence) => /missing|%\{| {2}| [,.]/.test(sentence))).toEqual([]);
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
  },
);

test('a result names the opponents, and the score from the side of its reader', async () => {
  const [ana, ben, cleo, dani] = (await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dani'])).members;
  const sides = { teamA: [ana.id, ben.id], teamB: [cleo.id, dani.id] };
  const sets = [
    { a: 21, b: 15 },
    { a: 21, b: 19 },
  ];
  const match = await ana.must('POST', '/matches', { format: 'doubles', ...sides, sets });
  await cleo.must('POST', `/matches/${match.id}/confirm`);

  const [forBen, forDani] = [(await ben.inbox())[0], (await dani.inbox())[0]].map((row) =>
    notificationText(row, 'en'),
  );
  expect([forBen, forDani]).toEqual([
    expect.stringContaining('Cleo & Dani'),
    expect.stringContaining('Ana & Ben'),
  ]);
  expect([forBen, forDani]).toEqual([
    expect.stringContaining('21–15, 21–19'),
    expect.stringContaining('15–21, 19–21'),
  ]);
});

test('one action gives a person one row, and one live event, however much of theirs it hit', async () => {
  const { club, admin, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  const sessions = [await openSession(ana, on(courts[0], 10)), await openSession(ana, on(courts[0], 12))];
  for (const { id } of sessions) await ben.must('POST', `/bookings/${id}/join`);
  await book(ben, on(courts[0], 14));
  const before = (await ben.inbox()).length;
  const live = await ben.listen(club.id);

  await admin.must('POST', '/blocks', { ...on(courts[0], 8, 20), reason: 'Sand', cancelBookings: true });
  await admin.must('POST', '/news', { title: 'New sand', body: 'Tomorrow.' });
  await live.next('notification.created', ({ notification }) => notification.type === 'news.published');
  live.close();

  const [, cancellation, ...earlier] = await ben.inbox();
  expect(earlier).toHaveLength(before);
  expect(cancellation).toMatchObject({ type: 'booking.cancelled', params: { bookingId: sessions[0].id } });
  expect(notificationText(cancellation, 'en')).toMatch(/\b3 |and 2 more/);
  expect(live.events.filter(({ notification }) => notification?.id === cancellation.id)).toHaveLength(1);
});

test('an accepted invitation is one row for the inviter, and no longer a question for the invitee', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  const booking = await book(ana, on(courts[0], 18));
  const invitation = await propose(ana, ben, { proposedAt: undefined, bookingId: booking.id });
  const before = (await ana.inbox()).length;
  expect((await ben.must('GET', '/notifications?awaitingAnswer=true')).items).toMatchObject([
    { type: 'invitation.received', awaitsAnswer: true, readAt: null },
  ]);

  await accept(ben, invitation);
  expect(await ana.inbox()).toHaveLength(before + 1);
  expect(await told(ben, 'invitation.received')).toMatchObject([{ awaitsAnswer: false, readAt: NOW }]);
});

test('an old request stays answered when the person asks again, and a question closes once it is past', async () => {
  const [ana, ben] = (await server.foundClub(['Ana', 'Ben'])).members;
  await ask(ana, ben);
  await ask(ben, ana);
  await ana.must('DELETE', `/connections/${ben.id}`);
  await ask(ana, ben);
  await propose(ana, ben);
  const open = async () => (await ben.inbox()).filter((row) => row.awaitsAnswer).map(({ type }) => type);
  expect(await open()).toEqual(['invitation.received', 'connection.requested']);

  server.clock.set(berlinTime(18));
  await server.sweep();
  expect(await open()).toEqual(['connection.requested']);
});

test("a request that another admin answered leaves the bell, and a demoted admin's rows go", async () => {
  const { club, admin, members } = await server.foundClub(['Ana']);
  const [ana] = members;
  await admin.must('PATCH', `/members/${ana.id}`, { role: 'admin' });
  await ana.must('POST', '/notifications/read');
  const applicants = [await server.signUp('Ben'), await server.signUp('Cleo')];
  for (const applicant of applicants) await applicant.must('POST', `/clubs/${club.id}/join`);

  await admin.must('PATCH', `/members/${applicants[0].id}`, { status: 'active' });
  expect(await ana.must('GET', '/notifications/unread')).toEqual({ count: 1 });

  await admin.must('PATCH', `/members/${ana.id}`, { role: 'member' });
  expect((await ana.inbox()).map(({ type }) => type)).toEqual(['membership.demoted', 'membership.approved']);
});
