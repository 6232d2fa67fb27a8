import { createSecretKey, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { seededRandom } from '@/scripts/bench/data/random';
import { openDatabase } from '@/server/lib/platform/database/open';

import { clientOf } from '../support/client';
import { freePort, startCluster } from '../support/cluster';
import { randomWriter } from '../support/randomWrites';
import { recordRoutes } from '../support/routeTable';
import { startServer } from '../support/server';
import { CAPS, expectInvariants } from './support/invariants';
import { eventually, launch, scratchFolder } from './support/program';
import { mailServer, pushService } from './support/standIns';
import { visit } from './support/visitor';

/** `npm run stress` runs it long. Each round sends every kind of write from each writer, and causes each fault once. */
const [SEED, ROUNDS] = [Number(process.env.SEED ?? 1), Number(process.env.ROUNDS ?? 1)];
const WRITERS = 3;
const PEOPLE = 8;
const JWT_SECRET = 'one secret that both of the servers share';

/** These are the visitor's: they need a password, a mail or an empty club, or would take away the watched devices. */
const NOT_RANDOM =
  /^\w+ \/(auth|unsubscribe|roster-|devices|me\/(password|email))|^POST \/clubs$|^DELETE \/clubs\/:clubId$/;
/** What a server may log while its database, mail server or push service is away. */
const OUTAGE =
  /Not delivered|mail could not be sent|terminat|ECONN|EPIPE|not queryable|database system is|lock timeout|timeout exceeded/i;

async function writeEndpoints(database) {
  const routes = recordRoutes();
  await (await startServer({ database })).close();
  const endpoints = routes.flatMap(({ endpoint }) => endpoint ?? []);
  return endpoints.filter(({ method, path }) => method !== 'GET' && !path.endsWith('preview'));
}

const nameOf = ({ method, path }) => `${method} ${path}`;

/** How often each key occurs. */
const copies = (keys: string[]) => [
  ...keys.reduce((all, key) => all.set(key, (all.get(key) ?? 0) + 1), new Map()).values(),
];

test(
  `random writes on two servers, through kills and outages, break no rule (seed ${SEED})`,
  async () => {
    const random = seededRandom(SEED);
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const database = await openDatabase({ url: cluster.url });
    onTestFinished(database.close);
    const rowsOf = async (query: string) => (await sql.raw<any>(query).execute(database.db)).rows;
    const allWrites = await writeEndpoints(database);
    const endpoints = allWrites.filter((endpoint) => !NOT_RANDOM.test(nameOf(endpoint)));
    const [push, mail] = [await pushService(), await mailServer()];
    const ports = [await freePort(), await freePort()];
    const everLaunched = [];
    async function start(port: number) {
      const server = await launch({
        PORT: String(port),
        DATA_DIR: scratchFolder(),
        DATABASE_URL: cluster.url,
        JWT_SECRET,
        SMTP_URL: mail.url,
        MAIL_FROM: 'club@example.com',
        WEB_PUSH_ALLOW: '127.0.0.1',
      });
      everLaunched.push(server);
      return server;
    }
    const servers = await Promise.all(ports.map(start));

    const taken: string[] = [];
    const failed: string[] = [];
    /** As the app does: a write that gets no answer is repeated under its key, here on either server. */
    function clientFor(token?: string) {
      async function send(method, path, body?, headers = {}) {
        const keyed = { ...headers, 'idempotency-key': randomUUID() };
        for (; ; await sleep(200)) {
          const client = clientOf(`http://127.0.0.1:${random.pick(ports)}`, token);
          const reply = await client.send(method, path, body, keyed).catch(() => null);
          if (!reply || reply.status === 503) continue;
          if (reply.status >= 500) failed.push(nameOf({ method, path }));
          if (reply.status < 300 && method !== 'GET') taken.push(nameOf({ method, path }));
          return reply;
        }
      }
      async function must(method, path, body?) {
        const reply = await send(method, path, body);
        if (reply.status >= 300) throw new Error(`${method} ${path} was refused: ${reply.code}`);
        return reply.body;
      }
      return { send, must };
    }
    const persistent = (person) => ({ ...person, ...clientFor(person.token) });
    const settings = { signingKey: createSecretKey(JWT_SECRET, 'utf8') };
    const visitOnce = () => visit({ clientFor, mail, push, settings });

    const founded = await servers[0].foundClub([], { courts: 3, timeZone: 'UTC', ...CAPS });
    const everyone = [founded.admin];
    for (let count = 0; count < PEOPLE + 3 * ROUNDS * WRITERS; count++)
      everyone.push(await servers[0].signUp(`Player ${count}`));
    await rowsOf('update users set email_proven_at = now()');
    const withDevice = everyone.filter((_, index) => index % 3 !== 1);
    for (const person of withDevice) await person.must('POST', '/devices', push.deviceOf(person));
    const [admin, ...waiting] = everyone.map(persistent);
    const people = [admin];

    /** Replaces whoever has left, been removed or deleted their account. */
    async function keepClubFull() {
      const active = (await admin.send('GET', '/members')).body.items.map(({ user }) => user.id);
      people.splice(0, people.length, ...people.filter(({ id }) => active.includes(id)));
      for (const newcomer of waiting.splice(0, Math.max(0, PEOPLE - people.length))) {
        await newcomer.send('POST', `/clubs/${founded.club.id}/join`);
        await admin.send('PATCH', `/members/${newcomer.id}`, { status: 'active' });
        people.push(newcomer);
      }
    }

    const isSpared = ({ method, path }, actor, input) =>
      Object.keys(CAPS).some((cap) => cap in input) ||
      (path === '/members/:userId' && input.userId === admin.id) ||
      (actor === admin && /^(DELETE \/me|POST \/clubs\/:clubId\/leave)$/.test(`${method} ${path}`));
    const writers = Array.from({ length: WRITERS }, (_, index) =>
      randomWriter({
        db: database.db,
        clubId: founded.club.id,
        people,
        now: () => new Date(),
        seed: SEED * 10 + index,
        isSpared,
      }),
    );
    const makers = endpoints.filter(({ method, path }) => method !== 'DELETE' && !path.includes(':'));
    let tried = 0;
    async function write(writer, chosen) {
      for (const endpoint of chosen) {
        // The writer reads the club's rows itself, which fails while the database is away.
        await eventually(() => rowsOf('select'));
        await writer.write(endpoint).catch((error) => expect(error.message).toMatch(OUTAGE));
        tried++;
      }
    }

    let crashes = 0;
    async function kill() {
      const index = random.below(servers.length);
      await servers[index].stop('SIGKILL');
      crashes++;
      servers[index] = await start(ports[index]);
    }
    async function restartDatabase() {
      await cluster.stop(random.pick(['fast', 'immediate'] as const));
      crashes++;
      await cluster.start();
    }
    const toggle = (service) => async () => void (service.isUp = !service.isUp);
    const faults = [toggle(push), kill, toggle(mail), toggle(push), restartDatabase, toggle(mail), kill];

    for (let round = 0; round < ROUNDS; round++) {
      await keepClubFull();
      const [from, total] = [tried, WRITERS * (makers.length + endpoints.length)];
      const causeFaults = async () => {
        for (const [index, fault] of faults.entries()) {
          while (tried - from < ((index + 1) * total) / (faults.length + 1)) await sleep(20);
          await fault();
        }
      };
      const writing = writers.map((writer) =>
        write(writer, [...writer.shuffled(makers), ...writer.shuffled(endpoints)]),
      );
      const visiting = visitOnce().catch((error) => expect(error.message).toContain('was refused'));
      await Promise.all([causeFaults(), visiting, ...writing]);
    }

    /** Brings the long waits forward: for a retry, for a dead server's claim, and for an unread notice to be mailed. */
    const deliverAll = (among = 'true') =>
      eventually(async () => {
        const queues = ['deliveries', 'queued_mails'];
        for (const queue of queues)
          await rowsOf(
            `update ${queue} set due_at = now() where due_at > now() + interval '21 seconds' and ${among}`,
          );
        const waiting = [...queues, 'unsent_notices'].map((table) => `select from ${table}`);
        expect(await rowsOf(waiting.join(' union all '))).toHaveLength(0);
      });
    await deliverAll();
    const inTheStorm = { pushes: push.taken.length, mails: mail.taken.length };
    await keepClubFull();
    await Promise.all([visitOnce(), ...writers.map((writer) => write(writer, makers))]);
    await admin.must('POST', '/news', { title: 'Storm over', body: 'Play on.', urgent: true });
    // Cutting short a living server's claim would have its mail sent twice.
    await deliverAll('attempts = 0');

    await expectInvariants(database.db);
    const pushed = (from = 0) => push.taken.slice(from).map(({ userId, tag }) => userId + tag);
    const mailed = (from = 0) =>
      mail.taken
        .slice(from)
        .flatMap(({ to, text }) => [...text.matchAll(/notice=([\w-]+)/g)].map(([, id]) => to + id));
    // A notice is sent again only if a crash came between sending it and noting that.
    const sent = copies([...pushed(), ...mailed()]);
    expect(Math.max(...sent)).toBeLessThanOrEqual(1 + crashes);
    expect(Math.max(...copies([...pushed(inTheStorm.pushes), ...mailed(inTheStorm.mails)]))).toBe(1);
    const unread = await rowsOf(`select notifications.id, user_id, email, urgent, type from notifications
      join users on users.id = user_id
      where club_id = '${founded.club.id}' and read_at is null and coalesce(past_at > now(), true)`);
    const arrived = new Set([...pushed(), ...mailed()]);
    const missed = unread.filter(({ id, userId, email, urgent }) =>
      withDevice.some((person) => person.id === userId)
        ? !arrived.has(userId + id)
        : urgent && !arrived.has(email + id),
    );
    expect.soft(missed).toEqual([]);
    expect.soft(failed, 'answered with a 500').toEqual([]);
    const errors = everLaunched
      .flatMap(({ output }) => output.stdout.split('\n'))
      .filter((line) => line.includes('"level":50'));
    expect.soft(errors.filter((line) => !OUTAGE.test(line))).toEqual([]);

    const neverTaken = allWrites.map(nameOf).filter((name) => {
      const pattern = new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`);
      return !taken.some((request) => pattern.test(request));
    });
    console.log(
      `${taken.length} writes and ${crashes} crashes. ${pushed().length} notices pushed and ${mailed().length} mailed, ` +
        `${sent.filter((count) => count > 1).length} of them again. Of ${allWrites.length} kinds of write, never taken: ${neverTaken.join(', ') || 'none'}`,
    );
    expect(neverTaken.length).toBeLessThan(allWrites.length * 0.3);
    expect(mailed()).not.toHaveLength(0);
  },
  ROUNDS * 600_000,
);
