import { randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { notificationText } from '@/lib/i18n/notificationText';
import { pushGateway } from '@/server/lib/platform/push/gateway';
import { noticeKinds, type NotificationType } from '@/types/notices';

import { on, openSession } from '../support/courtClub';
import { startServer } from '../support/server';
import { NOW, serverForFile } from '../support/suite';

// A stand-in for gorush: it answers 200 even when a push fails, and says so in `logs` with the token masked.
const gateway = { requests: [] as any[][], isDown: false };
const mock = Fastify().post('/api/push', async ({ body: { notifications } }: any, reply) => {
  if (gateway.isDown) return reply.status(502).send();
  gateway.requests.push(notifications);
  const errors = { dead: 'Unregistered', busy: 'TooManyRequests' };
  const logs = notifications
    .map(({ notif_id, tokens }) => ({
      type: 'failed-push',
      notif_id,
      token: '***',
      error: errors[tokens[0].slice(0, 4)],
    }))
    .filter(({ error }) => error);
  return { counts: notifications.length, logs, success: 'ok' };
});
const pushSender = pushGateway(`${await mock.listen({ port: 0, host: '127.0.0.1' })}/`, 'org.example.club');
const server = serverForFile({ services: { pushSender } });

afterAll(() => mock.close());
beforeEach(() => void Object.assign(gateway, { requests: [], isDown: false }));

const pushesTo = (token: string) => gateway.requests.flat().filter(({ tokens }) => tokens.includes(token));

async function register(actor, platform = 'ios', token: string = randomUUID()) {
  await actor.must('POST', '/devices', { token, platform });
  return token;
}

/** A club whose admin is told each time `askToJoin` is called. */
async function watchedClub() {
  const { club, admin } = await server.foundClub();
  const askToJoin = async () => (await server.signUp('Cleo')).must('POST', `/clubs/${club.id}/join`);
  return { admin, askToJoin };
}

test("a notification is pushed once, in its reader's language and the club's time", async () => {
  const { club, members, courts } = await server.foundClub(['Ana', 'Ben'], { courts: 1 });
  const [ana, ben] = members;
  await ana.must('POST', '/notifications/read');
  await ana.must('PATCH', '/me', { language: 'es' });
  const token = await register(ana);
  const session = await openSession(ana, on(courts[0], 18));
  await ben.must('POST', `/bookings/${session.id}/join`);

  await server.sweep();
  await server.sweep();
  expect(pushesTo(token)).toEqual([
    {
      notif_id: expect.any(String),
      tokens: [token],
      platform: 1,
      topic: 'org.example.club',
      title: club.name,
      message: 'Ben se ha unido a la sesión de Court 1, mar 2 mar, 18:00',
      data: expect.objectContaining({ type: 'session.joined', clubId: club.id, bookingId: session.id }),
    },
  ]);
});

test('two servers push each of many notifications once, at most 100 in a request', async () => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin, 'android');
  for (let count = 0; count < 105; count++) await askToJoin();

  const other = await startServer({ now: NOW, database: server.services.database, services: { pushSender } });
  await Promise.all([server.sweep(), other.sweep()]);
  await other.close();

  const pushes = pushesTo(token);
  expect(pushes).toHaveLength(105);
  expect(new Set(pushes.map(({ data }) => data.id)).size).toBe(105);
  expect(Math.max(...gateway.requests.map(({ length }) => length))).toBe(100);
  expect(pushes[0].platform).toBe(2);
  expect(pushes[0]).not.toHaveProperty('topic');
});

test('a push waits for a gateway that is down, for up to an hour', async () => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin);
  await askToJoin();
  server.clock.advance({ minutes: 30 });
  await askToJoin();
  gateway.isDown = true;
  await expect(server.sweep()).rejects.toThrow('The push gateway answered 502');

  gateway.isDown = false;
  server.clock.advance({ minutes: 31 });
  await server.sweep();
  expect(pushesTo(token).map(({ data }) => data.id)).toEqual([(await admin.inbox())[0].id]);
});

test.each([
  ['dead', 1],
  ['busy', 2],
])('a token that the gateway calls %s gets %i of two pushes', async (kind, count) => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin, 'ios', `${kind}-${randomUUID()}`);
  for (let round = 0; round < 2; round++) {
    await askToJoin();
    await server.sweep();
  }
  expect(pushesTo(token)).toHaveLength(count);
});

test('a token belongs to the last account that registered it, and goes at sign-out', async () => {
  const [first, second] = [await watchedClub(), await watchedClub()];
  const token = await register(first.admin);
  await register(second.admin, 'ios', token);
  await first.askToJoin();
  await second.askToJoin();
  await server.sweep();
  expect(pushesTo(token).map(({ data }) => data.id)).toEqual([(await second.admin.inbox())[0].id]);

  await second.askToJoin();
  await second.admin.must('POST', '/auth/logout');
  await server.sweep();
  expect(pushesTo(token)).toHaveLength(1);
});

test('registering again keeps the endpoint, and a new token replaces the old one', async () => {
  const { admin, askToJoin } = await watchedClub();
  const device = { token: randomUUID(), platform: 'ios' };
  const reply = await admin.must('POST', '/devices', device);
  expect(await admin.must('POST', '/devices', device)).toEqual({
    endpointId: reply.endpointId,
    hasGateway: true,
  });
  expect((await admin.send('POST', '/devices', { ...device, platform: 'web' })).status).toBe(422);

  const renewed = await register(admin);
  await askToJoin();
  await server.sweep();
  expect([pushesTo(device.token).length, pushesTo(renewed).length]).toEqual([0, 1]);
});

test.each(['en', 'es', 'it'] as const)(
  'every type of notification has its own sentence in %s',
  (language) => {
    const person = { id: '1', displayName: 'Ana', photoUrl: null };
    const names = { actor: person, user: person, club: 'C', court: 'K', event: 'E', team: 'T', news: 'N' };
    const sentences = Object.keys(noticeKinds).map((type: NotificationType) =>
      notificationText({ type, names, params: { start: NOW }, timeZone: 'UTC' }, language),
    );
    expect(sentences.filter((sentence) => /missing|%\{/.test(sentence))).toEqual([]);
    expect(new Set(sentences).size).toBe(sentences.length);
  },
);
