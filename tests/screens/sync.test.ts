import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

import { QueryObserver } from '@tanstack/react-query';

import { call } from '@/lib/client/call';
import { restoreOfflineCache, saveOfflineCache } from '@/lib/client/offlineCache';
import { patchQuery, queryClient, refreshWhere } from '@/lib/client/queryClient';
import { readOptions } from '@/lib/client/reads';
import { serverOrigin } from '@/lib/client/serverOrigin';
import { meOptions, signOut, startSession } from '@/lib/client/session';
import { staySynced } from '@/lib/client/staySynced';
import { write } from '@/lib/client/write';
import { signedOutTokens } from '@/lib/device/tokenStorage';
import { useConnection } from '@/store/useConnection';
import { useSession } from '@/store/useSession';
import { accountEndpoints } from '@/types/endpoints/account';
import { bookingEndpoints } from '@/types/endpoints/bookings';
import { clubEndpoints } from '@/types/endpoints/clubs';
import { imageEndpoints } from '@/types/endpoints/images';
import { notificationEndpoints } from '@/types/endpoints/notifications';

import { network, NOW, server, setAppState } from './support';

// The data layer without screens, so that its timers can be wound forward while the network stays real.
const stops: (() => void)[] = [];
beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => stops.splice(0).forEach((stop) => stop()));

async function until(isTrue: () => unknown) {
  for (let tries = 0; tries < 2000 && !isTrue(); tries++) {
    await pause(10);
    jest.advanceTimersByTime(50);
  }
  expect(isTrue()).toBeTruthy();
}

const signIn = ({ token, id }: any) => startSession({ token, user: { id } } as any);

function watch(options) {
  const observer = new QueryObserver<any>(queryClient, options);
  stops.push(observer.subscribe(() => {}));
  return () => observer.getCurrentResult().data;
}

/** An admin whose unread count is on screen, and a way to raise it from another phone. */
async function watchUnread() {
  const { club, admin } = await server.foundClub();
  await signIn(admin);
  const unread = watch(readOptions(notificationEndpoints.unread, {}));
  stops.push(staySynced(admin.token, club.id));
  await until(() => network.isLive() && queryClient.isFetching() === 0);
  const askToJoin = async () => (await server.signUp('Cleo')).must('POST', `/clubs/${club.id}/join`);
  return { admin, count: () => unread().count, askToJoin };
}

test('a socket that goes silent is noticed: the app polls, and reconnects', async () => {
  const { count, askToJoin } = await watchUnread();
  network.silenceSocket();
  await askToJoin();
  jest.advanceTimersByTime(6000);
  expect([count(), network.socketsOpened]).toEqual([0, 1]);

  jest.advanceTimersByTime(2000);
  expect(network.socketsOpened).toBe(2);
  await until(() => count() === 1);

  network.silenceSocket(false);
  jest.advanceTimersByTime(5000);
  await until(network.isLive);
  await askToJoin();
  await until(() => count() === 2);
});

test('what happened in the background shows on return, with no gesture', async () => {
  const { count, askToJoin } = await watchUnread();
  setAppState('background');
  network.silenceSocket();
  await askToJoin();
  expect(count()).toBe(0);
  setAppState('active');
  await until(() => count() === 1);
});

test('signing out elsewhere ends the session here', async () => {
  const { admin } = await watchUnread();
  await admin.must('POST', '/auth/logout');
  await until(() => useSession.getState().wasRevoked);
  expect(useSession.getState().token).toBeNull();
});

describe('a reply that was in flight during a change', () => {
  function slowRead(key = 'slow') {
    const replies: ((data: string[]) => void)[] = [];
    const queryFn = () => new Promise((resolve) => replies.push(resolve));
    return { replies, shown: watch({ queryKey: [key], queryFn }) };
  }

  test('is asked for again, once however many changes came', async () => {
    const { replies, shown } = slowRead();
    for (let change = 0; change < 3; change++) void refreshWhere(() => true);
    replies[0](['old']);
    await until(() => replies.length === 2);
    replies[1](['new']);
    await until(() => shown()[0] === 'new');
    expect(replies).toHaveLength(2);
  });

  test('is judged once, however many others were in flight', async () => {
    const reads = Array.from({ length: 12 }, (_, place) => slowRead(`slow ${place}`));
    const isStale = jest.fn(() => false);
    void refreshWhere(isStale);
    isStale.mockClear();
    for (const { replies } of reads) replies[0](['reply']);
    await until(() => reads.every(({ shown }) => shown()));
    expect(isStale).toHaveBeenCalledTimes(reads.length);
  });

  test('does not undo the newer event', async () => {
    const { replies, shown } = slowRead();
    patchQuery<string[]>(['slow'], (bookings) => [...new Set([...bookings, 'newer'])]);
    replies[0](['older']);
    await until(shown);
    expect(shown()).toEqual(['older', 'newer']);
  });
});

/** Winds the clock on while a write waits to be repeated. */
async function outcomeOf(writing: Promise<any>) {
  let outcome;
  writing.then(
    (reply) => (outcome = reply),
    ({ problem }) => (outcome = problem),
  );
  await until(() => outcome);
  return outcome;
}

test('a double tap, a lost reply and a retry after an outage each take effect once', async () => {
  const ana = await server.signUp('Ana');
  await signIn(ana);
  const create = (name: string) => outcomeOf(write(clubEndpoints.create, { name, timeZone: 'UTC' }));
  const clubCount = async () => (await ana.must('GET', '/me')).memberships.length;

  await Promise.all([create('Tapped twice'), create('Tapped twice')]);
  network.loseNextReply();
  expect(await create('Repeated')).toMatchObject({ name: 'Repeated' });
  network.loseNextReply({ thenOffline: true });
  expect(await create('Retried')).toEqual({ code: 'outcome_unknown' });
  network.goOnline();
  expect(await create('Retried')).toMatchObject({ name: 'Retried' });
  expect(await clubCount()).toBe(3);

  await create('Retried');
  expect(await clubCount()).toBe(4);
});

test('a refusal refreshes the screen, unless the input was at fault', async () => {
  await signIn((await server.foundClub()).admin);
  await until(watch(meOptions()));
  async function readsAfter(endpoint, input) {
    const before = network.requests.length;
    const { code } = await outcomeOf(write(endpoint, input));
    await until(() => queryClient.isFetching() === 0);
    return [code, ...network.requests.slice(before + 1)];
  }

  expect(await readsAfter(clubEndpoints.create, { name: '', timeZone: 'UTC' })).toEqual(['invalid_input']);
  expect(await readsAfter(bookingEndpoints.join, { bookingId: randomUUID() })).toEqual([
    'not_found',
    'GET /me',
  ]);
});

test('two pictures that are sent at once are two writes', async () => {
  await signIn(await server.signUp('Ana'));
  const files = ['assets/images/logo.png', 'public/app-icon.png'].map((name) => ({
    bytes: readFileSync(name) as any,
    type: 'image/png',
  }));

  const replies = await Promise.all(
    files.map((file) => outcomeOf(write(imageEndpoints.setPhoto, {}, { file }))),
  );

  expect(new Set(replies.flatMap(({ id }) => id ?? [])).size).toBe(2);
});

test('a sign-out without a network is finished once it is back', async () => {
  const ana = await server.signUp('Ana');
  await signIn(ana);
  network.goOffline();
  await signOut();
  expect([useSession.getState().token, (await ana.send('GET', '/me')).status]).toEqual([null, 200]);

  network.goOnline();
  const revoking = network.requests.length;
  await until(() => network.requests.length > revoking);
  while (await signedOutTokens.read()) await pause(10);
  expect((await ana.send('GET', '/me')).status).toBe(401);
});

test("a wrong password keeps the session, and a reply sets the clock to the server's", async () => {
  const ana = await server.signUp('Ana');
  await signIn(ana);
  await expect(call(accountEndpoints.signIn, { email: ana.email, password: 'wrong' })).rejects.toMatchObject({
    problem: { code: 'wrong_password' },
  });
  expect(useSession.getState().token).toBe(ana.token);
  expect(new Date(Date.now() + useConnection.getState().clockOffset).toISOString()).toBe(NOW);
});

test('the offline cache is bounded, keeps the account first, and drops a reply of another shape', async () => {
  const ana = await server.signUp('Ana');
  await signIn(ana);
  await queryClient.query(meOptions());
  for (let page = 0; page < 20; page++) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData([ana.id, page], { text: 'x'.repeat(100_000) });
  }
  saveOfflineCache();
  const restored = async () => {
    queryClient.clear();
    await restoreOfflineCache();
    return queryClient.getQueryCache().getAll().length;
  };

  expect(await restored()).toBe(6);
  expect(queryClient.getQueryData(meOptions().queryKey).user.displayName).toBe('Ana');
  expect(queryClient.getQueryData([ana.id, 19])).toBeDefined();
  queryClient.setQueryData<any>(meOptions().queryKey, { user: 'Ana' });
  saveOfflineCache();
  await restored();
  expect(queryClient.getQueryData(meOptions().queryKey)).toBeUndefined();
});

test('a release build refuses a plain HTTP server', () => {
  const release = jest.replaceProperty(globalThis as any, '__DEV__', false);
  expect(serverOrigin).toThrow('HTTPS');
  release.restore();
});
