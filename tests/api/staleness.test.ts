import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';

import { readTable } from '@/lib/client/readTable';
import { sendSignals } from '@/server/lib/platform/live/signals';

import { randomWriter } from '../support/randomWrites';
import { recordRoutes } from '../support/routeTable';
import { serverForFile } from '../support/suite';

// The app's own data layer runs here, with only the phone's modules replaced.
vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('@react-native-community/netinfo', () => ({
  default: { configure() {}, addEventListener: () => () => {} },
}));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: { getItem() {}, setItem() {} } }));
vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('@/lib/client/forgetEverything', () => ({}));
vi.mock('@/lib/client/serverOrigin', () => ({ serverOrigin: () => server.origin }));
vi.mock('@/lib/hooks/useClubTime', () => ({}));
vi.stubGlobal('WebSocket', WebSocket);

const routes = recordRoutes();
const server = serverForFile();
const endpoints = () => routes.flatMap(({ endpoint }) => endpoint ?? []);

/** For a longer hunt: SEED=7 ROUNDS=10 READS=200 npx vitest run --mode postgres tests/api/staleness.test.ts */
const SEED = Number(process.env.SEED ?? 1);
const ROUNDS = Number(process.env.ROUNDS ?? 1);
const READS = Number(process.env.READS ?? 24);

/** Files, and what outsiders read, who hear nothing from a club, or what is read once and never kept. */
const NOT_CACHED =
  /^\/(home|images|logos|exports|calendar|unsubscribe|join|roster-|time-zones|me\/(export|writes)|clubs$)|calendar$/;
/** Head counts, which move with what members do in private and are loaded when their screen opens. */
const COUNTS = ['/admin/reach'];
/** These need a password, a mail or an empty club, or only answer a question. */
const NOT_RANDOM = /^\/(auth|unsubscribe|roster-|me\/(password|email|roster))|preview$|^\/clubs$/;
const ENDS_MEMBERSHIP = ['DELETE /me', 'POST /clubs/:clubId/leave'];

async function openPhone(member, club) {
  vi.resetModules();
  const { queryClient } = await import('@/lib/client/queryClient');
  const { readOptions } = await import('@/lib/client/reads');
  const { call } = await import('@/lib/client/call');
  const { onLiveEvent } = await import('@/lib/client/liveEvents');
  await import('@/lib/client/rankingSync');
  await import('@/lib/hooks/useAvailability');
  (await import('@/store/useSession')).useSession.setState({ token: member.token, userId: member.id });
  (await import('@/store/useCurrentClub')).useCurrentClub.setState({ clubId: club.id });

  const hear = (type, matches = (_event) => true) =>
    new Promise<void>((resolve) => {
      const stop = onLiveEvent(type, (event) => matches(event) && resolve(stop()));
    });
  const ready = hear('ready');
  onTestFinished((await import('@/lib/client/staySynced')).staySynced(member.token, club.id));
  await ready;

  const held: { endpoint; input }[] = [];
  async function load({ endpoint, input }) {
    const { queryKey } = readOptions(endpoint, input);
    const cached = queryClient.getQueryState(queryKey);
    const fresh = await call(endpoint, input).catch(({ problem }) => problem);
    if ('code' in fresh) queryClient.removeQueries({ queryKey, exact: true });
    else queryClient.setQueryData(queryKey, fresh);
    return cached && !cached.isInvalidated ? [asShown(cached.data), asShown(fresh)] : [];
  }

  return {
    hear,
    async open(read) {
      if (held.push(read) > READS) held.shift();
      await load(read);
    },
    /** The reads that the cache would show as current, though they are not. Afterwards all are. */
    async outdated() {
      const found = [];
      for (const read of held) {
        const [shown, fresh] = await load(read);
        if (shown && !isDeepStrictEqual(shown, fresh)) found.push({ ...read, shown, fresh });
      }
      return found;
    },
  };
}

/** A patched grid keeps cancelled entries, which it does not draw, and has its own order. */
function asShown(reply) {
  if (!reply.slots) return reply;
  const drawn = (entries) =>
    entries.filter(({ status }) => status !== 'cancelled').sort((a, b) => a.id.localeCompare(b.id));
  return { ...reply, bookings: drawn(reply.bookings), blocks: drawn(reply.blocks) };
}

test('every read has its row in the table of what makes it stale', () => {
  const reads = endpoints().filter(({ method }) => method === 'GET');
  expect(reads.map(({ path }) => path).filter((path) => !(path in readTable))).toEqual([]);
  expect(Object.keys(readTable).filter((path) => !endpoints().some((route) => route.path === path))).toEqual(
    [],
  );
});

// Thousands of reads, which would double the embedded run's time.
test.runIf(process.env.TEST_ENGINE === 'postgres')(
  'after any write, what a phone holds as current equals a fresh read',
  async () => {
    const founded = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn'], { courts: 3 });
    const { club, admin, members } = founded;
    const watchers = [admin, members[0]];
    const people = [admin, ...members];
    const isWatcher = (id) => watchers.some((watcher) => watcher.id === id);
    const writer = randomWriter({
      db: server.db,
      clubId: club.id,
      people,
      now: server.clock,
      seed: SEED,
      isSpared: ({ method, path }, actor, { userId }) =>
        ENDS_MEMBERSHIP.includes(`${method} ${path}`)
          ? isWatcher(actor.id)
          : path === '/members/:userId' && isWatcher(userId),
    });
    const reads = endpoints().filter(
      ({ method, path }) => method === 'GET' && !NOT_CACHED.test(path) && !COUNTS.includes(path),
    );
    const writes = endpoints().filter(
      ({ method, path }) =>
        method !== 'GET' && !NOT_RANDOM.test(path) && `${method} ${path}` !== 'DELETE /clubs/:clubId',
    );
    const phones = [await openPhone(admin, club), await openPhone(members[0], club)];

    /** Events arrive in order, so the phones have heard everything before this one. */
    async function settle() {
      const event = { type: 'data.changed' as const, topics: [], ids: [randomUUID()] };
      const heard = phones.map(({ hear }) => hear('data.changed', ({ ids }) => ids?.[0] === event.ids[0]));
      await sendSignals(server.db, [{ kind: 'event', clubId: club.id, event }]);
      await Promise.all(heard);
      await pause(25);
    }

    /** Replaces whoever has gone, and has an applicant waiting. */
    async function keepClubFull() {
      const active = (await admin.must('GET', '/members')).items.map(({ user }) => user.id);
      for (const [place, person] of people.entries()) {
        if (!active.includes(person.id)) people[place] = await server.addMember(founded, `Newcomer ${place}`);
      }
    }

    const taken = new Set();
    const faults = new Map();
    const makers = writes.filter(({ method, path }) => method !== 'DELETE' && !/:(?!userId)/.test(path));
    for (let round = 0; round < ROUNDS; round++) {
      for (const endpoint of [...writer.shuffled(makers), ...writer.shuffled(writes)]) {
        await keepClubFull();
        await settle();
        // Each phone opens a few more screens, those about the same things first.
        const related = reads.filter(({ path }) => path.split('/')[1] === endpoint.path.split('/')[1]);
        for (const phone of phones) {
          for (const read of [
            ...writer.shuffled(reads).slice(0, 3),
            ...writer.shuffled(related).slice(0, 3),
          ]) {
            await phone.open({ endpoint: read, input: await writer.inputFor(read) });
          }
        }

        // Rows made in one instant have no order of their own.
        server.clock.advance({ ms: 1 });
        const write = await writer.write(endpoint);
        if (!write) continue;
        taken.add(endpoint);
        await settle();
        for (const { endpoint: read, ...fault } of (
          await Promise.all(phones.map((phone) => phone.outdated()))
        ).flat()) {
          faults.set(`${endpoint.method} ${endpoint.path} left ${read.path}`, {
            write: write.name,
            ...fault,
          });
        }
      }
    }

    for (const [name, { shown, fresh, write, input }] of faults) {
      expect.soft(shown, `${name} ${JSON.stringify(input)}: ${write}`).toEqual(fresh);
    }
    const neverTaken = writes
      .filter((endpoint) => !taken.has(endpoint))
      .map(({ method, path }) => `${method} ${path}`);
    expect(neverTaken.length, neverTaken.join(', ')).toBeLessThan(writes.length / 5);
  },
  1_800_000,
);
