import { randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { pushGateway } from '@/server/lib/platform/push/gateway';

import { on, openSession } from '../support/courtClub';
import { startServer } from '../support/server';
import { serverForFile } from '../support/suite';

// A stand-in for gorush: it answers 200 even when a push fails, and says so in `logs` with the token masked.
const WELL = { isDown: false, credentialsError: '', isSwitchedOff: false };
const gateway = { requests: [] as any[][], ...WELL };

function errorFor({ tokens: [token], development }) {
  const errors = { dead: 'Unregistered', busy: 'TooManyRequests', lost: 'BadDeviceToken' };
  if (token.startsWith('sand') && !development) return 'BadDeviceToken';
  return gateway.credentialsError || errors[token.slice(0, 4)];
}

const mock = Fastify().post('/api/push', async ({ body: { notifications } }: any, reply) => {
  if (gateway.isDown) return reply.status(502).send();
  if (gateway.isSwitchedOff) return { counts: 0, logs: [], success: 'ok' };
  gateway.requests.push(notifications);
  const logs = notifications
    .map((push) => ({ type: 'failed-push', notif_id: push.notif_id, token: '***', error: errorFor(push) }))
    .filter(({ error }) => error);
  return { counts: notifications.length, logs, success: 'ok' };
});
const pushSender = pushGateway(`${await mock.listen({ port: 0, host: '127.0.0.1' })}/`, 'org.example.club');
const server = serverForFile({ services: { pushSender } });

afterAll(() => mock.close());
beforeEach(async () => {
  await server.db.deleteFrom('devices').execute();
  Object.assign(gateway, { requests: [], ...WELL });
});

/** Lets what has been committed go out, and what has fallen due. Failures are left in the log. */
async function deliver() {
  await server.app.sweep();
  await server.app.courier.idle();
}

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
      production: true,
      push_type: 'alert',
      priority: 'high',
      sound: 'default',
      badge: 1,
      collapse_id: (await ana.inbox())[0].id,
      expiration: Date.parse(session.start) / 1000,
      title: club.name,
      message: 'Ben se ha unido a la sesión de Court 1, mar 2 mar, 18:00',
      data: expect.objectContaining({ type: 'session.joined', clubId: club.id, bookingId: session.id }),
    },
  ]);
});

test('two servers push each of many notifications once, at most 100 in a request', async () => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin, 'android');
  gateway.isDown = true;
  for (let count = 0; count < 105; count++) await askToJoin();
  await deliver();

  gateway.isDown = false;
  server.clock.advance({ minutes: 1 });
  const { database, clock } = server.services;
  const other = await startServer({ database, services: { pushSender, clock } });
  await Promise.all([server.sweep(), other.sweep()]);
  await other.close();

  const pushes = pushesTo(token);
  expect(pushes).toHaveLength(105);
  expect(new Set(pushes.map(({ data }) => data.id)).size).toBe(105);
  expect(Math.max(...gateway.requests.map(({ length }) => length))).toBeLessThanOrEqual(100);
  expect(pushes[0]).toMatchObject({
    platform: 2,
    sound: 'default',
    android: { priority: 'high', notification: { channel_id: 'default', tag: pushes[0].data.id } },
  });
  expect(pushes[0]).not.toHaveProperty('topic');
});

test('a push waits for a gateway that is down, for up to an hour', async () => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin);
  gateway.isDown = true;
  await askToJoin();
  server.clock.advance({ minutes: 30 });
  await askToJoin();
  await deliver();
  expect(server.logs.at(-1)).toContain('The push gateway answered 502');

  gateway.isDown = false;
  server.clock.advance({ minutes: 31 });
  await server.sweep();
  expect(pushesTo(token).map(({ data }) => data.id)).toEqual([(await admin.inbox())[0].id]);
});

test('a push that a server claimed and died with is sent by the next', async () => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin);
  gateway.isDown = true;
  await askToJoin();
  await deliver();
  gateway.isDown = false;
  server.clock.advance({ minutes: 1 });

  const { database, clock } = server.services;
  const dying = await startServer({
    database,
    services: { clock, pushSender: { send: () => Promise.reject(new Error('killed')) } },
  });
  await expect(dying.sweep()).rejects.toThrow('killed');
  await dying.close();

  await server.sweep();
  expect(pushesTo(token)).toEqual([]);
  server.clock.advance({ minutes: 1 });
  await server.sweep();
  expect(pushesTo(token)).toHaveLength(1);
});

test.each([
  [{ credentialsError: 'InvalidProviderToken' }, 'InvalidProviderToken'],
  [{ isSwitchedOff: true }, 'has ios switched off'],
])('a gateway with %o is logged, and phones are told to alert by themselves', async (fault, logged) => {
  const { admin, askToJoin } = await watchedClub();
  const device = { token: randomUUID(), platform: 'ios' };
  const isPushed = async (actor = admin, token = device.token) =>
    (await actor.must('POST', '/devices', { ...device, token })).hasGateway;
  expect(await isPushed()).toBe(true);

  Object.assign(gateway, fault);
  await askToJoin();
  await deliver();
  expect(server.logs.at(-1)).toContain(logged);
  expect([await isPushed(), await isPushed(await server.signUp('Ben'), randomUUID())]).toEqual([
    false,
    false,
  ]);

  Object.assign(gateway, WELL);
  server.clock.advance({ minutes: 1 });
  await server.sweep();
  expect(await isPushed()).toBe(true);
});

test("a development build's token goes to Apple's sandbox, whether or not the phone said so", async () => {
  const [told, untold] = [await watchedClub(), await watchedClub()];
  const tokens = [`sand-${randomUUID()}`, `sand-${randomUUID()}`];
  await told.admin.must('POST', '/devices', { token: tokens[0], platform: 'ios', sandbox: true });
  await register(untold.admin, 'ios', tokens[1]);
  await told.askToJoin();
  await untold.askToJoin();
  await server.sweep();

  const inSandbox = tokens.map((token) => pushesTo(token).map(({ development }) => development === true));
  expect(inSandbox).toEqual([[true], [false, true]]);
  expect((await untold.admin.must('GET', '/me/reach')).devices).toMatchObject([{ isFailing: false }]);
});

test.each([
  ['dead', 1],
  ['busy', 2],
  ['lost', 4],
])('a token that the gateway calls %s is tried %i times for two notices', async (kind, count) => {
  const { admin, askToJoin } = await watchedClub();
  const token = await register(admin, 'ios', `${kind}-${randomUUID()}`);
  for (let round = 0; round < 2; round++) {
    await askToJoin();
    await deliver();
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

  gateway.isDown = true;
  await second.askToJoin();
  await deliver();
  await second.admin.must('POST', '/auth/logout');
  gateway.isDown = false;
  server.clock.advance({ minutes: 1 });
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
