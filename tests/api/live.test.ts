import { once } from 'node:events';

import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';

import { closeCodes } from '@/types/live';

import { clientOf } from '../support/client';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const CUT_OFF = 1006;
const MESSAGE_TOO_BIG = 1009;

const book = (member, court) =>
  member.must('POST', '/bookings', {
    courtId: court.id,
    start: '2027-03-02T12:00:00Z',
    end: '2027-03-02T13:00:00Z',
  });

test("an applicant hears only of their approval, and then the club's events", async () => {
  const { club, admin, courts } = await server.foundClub([], { courts: 2 });
  const pia = await server.signUp('Pia');
  await pia.must('POST', `/clubs/${club.id}/join`);
  const [applicant, insider] = [await pia.listen(club.id), await admin.listen(club.id)];

  await book(admin, courts[0]);
  await insider.next('slot.changed');
  applicant.socket.send(JSON.stringify({ type: 'ping' }));
  await applicant.next('pong');
  expect(applicant.events.map(({ type }) => type)).toEqual(['ready', 'pong']);

  await admin.must('PATCH', `/members/${pia.id}`, { status: 'active' });
  await applicant.next('notification.created');
  await book(pia, courts[1]);
  expect(JSON.stringify(await applicant.next('slot.changed'))).toContain(courts[1].id);
});

test("one club's events do not reach another's channel", async () => {
  const [home, away] = [await server.foundClub([], { courts: 1 }), await server.foundClub([], { courts: 1 })];
  const channel = await away.admin.listen(away.club.id);
  await book(home.admin, home.courts[0]);
  await book(away.admin, away.courts[0]);
  expect(JSON.stringify(await channel.next('slot.changed'))).toContain(away.courts[0].id);
});

test('a write is announced with its ids, and a private one only to those whom it concerns', async () => {
  const { club, admin, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  const [asked, bystander] = [await ben.listen(club.id), await admin.listen(club.id)];

  await ana.must('POST', '/connections', { userId: ben.id });
  await ana.must('PATCH', '/me', { displayName: 'Marta' });

  const about = (topic) => (event) => event.topics.includes(topic);
  expect(await asked.next('data.changed', about('connections'))).toMatchObject({ userIds: [ben.id] });
  expect(await bystander.next('data.changed', about('people'))).toMatchObject({ ids: [ana.id] });
  expect(bystander.events.filter(({ topics }) => topics?.includes('connections'))).toEqual([]);
});

test('when a private change concerns more members than one signal holds, each hears of it and of no other', async () => {
  const names = Array.from({ length: 62 }, (_, number) => `Player ${number}`);
  const { club, admin, members } = await server.foundClub(names);
  const post = await admin.must('POST', '/news', { title: 'New nets', body: 'On every court.' });
  const channels = await Promise.all(members.map((member) => member.listen(club.id)));

  await admin.must('DELETE', `/news/${post.id}`);

  for (const [place, channel] of channels.entries()) {
    const { userIds = [] } = await channel.next(
      'data.changed',
      ({ topics }) => topics[0] === 'notifications',
    );
    expect(userIds.filter((id) => id !== members[place].id)).toEqual([]);
    channel.socket.close();
  }
});

test('a declined request sends its requester nothing', async () => {
  const { club, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  await ana.must('POST', '/connections', { userId: ben.id });
  const channel = await ana.listen(club.id);

  await ben.must('DELETE', `/connections/${ana.id}`);
  await ben.must('PATCH', '/me', { displayName: 'Bento' });

  await channel.next('data.changed');
  expect(channel.events.flatMap(({ topics }) => topics ?? [])[0]).toBe('people');
});

test.each([
  ['sign-out', closeCodes.signedOut, ({ ana }) => ana.must('POST', '/auth/logout')],
  ['leaving', closeCodes.notAMember, ({ ana, club }) => ana.must('POST', `/clubs/${club.id}/leave`)],
  [
    'removal',
    closeCodes.notAMember,
    ({ ana, admin }) => admin.must('PATCH', `/members/${ana.id}`, { status: 'left' }),
  ],
])('%s closes the socket with %i', async (_name, code, end) => {
  const { club, admin, members } = await server.foundClub(['Ana']);
  const channel = await members[0].listen(club.id);
  await end({ club, admin, ana: members[0] });
  expect(await channel.closed).toBe(code);
});

test.each([undefined, 'made.up.token'])('the token %j is turned away', async (token) => {
  const { club } = await server.foundClub();
  await expect(clientOf(server.origin, token).listen(club.id)).rejects.toThrow(`${closeCodes.signedOut}`);
});

test('a message may have 4 kB and no more', async () => {
  const { club, admin } = await server.foundClub();
  const channel = await admin.listen(club.id);
  const pingOf = (bytes) => JSON.stringify({ type: 'ping' }).padEnd(bytes);

  channel.socket.send(pingOf(4096));
  await channel.next('pong');
  channel.socket.send(pingOf(4097));
  expect(await channel.closed).toBe(MESSAGE_TOO_BIG);
});

test('a socket that never signs in is dropped, having heard nothing', async () => {
  const { club, admin, courts } = await server.foundClub([], { courts: 1 });
  const socket = new WebSocket(`${server.origin.replace('http', 'ws')}/api/clubs/${club.id}/live`);
  const heard = vi.fn();
  const closed = once(socket.on('message', heard), 'close');
  await once(socket, 'open');
  await book(admin, courts[0]);

  expect((await closed)[0]).toBe(CUT_OFF);
  expect(heard).not.toHaveBeenCalled();
});

test('a socket that never reads is dropped once its backlog passes a megabyte', async () => {
  const { club, admin, courts } = await server.foundClub([], { courts: 1 });
  const upgraded = once(server.app.server, 'upgrade');
  const stalled = await admin.listen(club.id);
  const [, serverSide] = await upgraded;
  const reading = await admin.listen(club.id);
  stalled.socket.pause();
  // Real events would take minutes to fill the kernel's buffers, so padding goes ahead of them.
  const headerOf64MiB = Buffer.from('827f0000000004000000', 'hex');
  serverSide.write(Buffer.concat([headerOf64MiB, Buffer.alloc(2 ** 26)]));

  const dropped = new Promise((resolve) => serverSide.once('close', resolve));
  await book(admin, courts[0]);
  await dropped;
  expect(JSON.stringify(await reading.next('slot.changed'))).toContain(courts[0].id);
  stalled.socket.terminate();
});
