import { createSecretKey, randomBytes } from 'node:crypto';

import { buildApp } from '@/server/app';

import { actorsOf } from './actors';
import { openTestDatabase } from './database';

/** A clock that stands still at `start` until it is moved. Without `start` it runs, from the real time. */
function movableClock(start?: string) {
  const base = () => (start ? 0 : Date.now());
  let offset = start ? Date.parse(start) : 0;
  return Object.assign(() => new Date(base() + offset), {
    set: (instant: string | Date) => void (offset = new Date(instant).getTime() - base()),
    advance: ({ days = 0, hours = 0, minutes = 0, ms = 0 }) =>
      void (offset += ((days * 24 + hours) * 60 + minutes) * 60_000 + ms),
  });
}

/**
 * The real app on a fresh database, listening on loopback.
 * Options: `now`, `database` (shared with another server, and left open), `settings`, `services` (overrides),
 * `fastify` (its options) and `prepare(app, services)`, which runs before it listens.
 */
export async function startServer(options: Record<string, any> = {}) {
  const clock = options.services?.clock ?? movableClock(options.now);
  const mails: { to: string; subject: string; text: string }[] = [];
  const services = {
    database: options.database ?? (await openTestDatabase()),
    clock,
    mailer: {
      send: async (mail) => void mails.push(mail),
      forget: async (address) =>
        void mails.splice(0, mails.length, ...mails.filter(({ to }) => to !== address)),
    },
    pushSender: null,
    settings: { signingKey: createSecretKey(randomBytes(32)), rateLimitFactor: 1000, ...options.settings },
    ...options.services,
  };

  // A failed job is only logged, so errors are kept here for `sweep` and for failing requests to show.
  const logs: string[] = [];
  const logger = { level: 'info', stream: { write: (line: string) => void logs.push(line) } };
  const app = await buildApp(services, { logger, forceCloseConnections: true, ...options.fastify });
  await options.prepare?.(app, services);
  const origin = await app.listen({ port: options.port ?? 0, host: '127.0.0.1' });
  if (!(options.settings && 'publicUrl' in options.settings)) services.settings.publicUrl = origin;

  return {
    app,
    origin,
    services,
    db: services.database.db,
    clock,
    mails,
    logs,
    ...actorsOf(origin, { services, logs }),
    async sweep() {
      const before = logs.length;
      await app.sweep();
      await app.courier.idle();
      const failure = logs.slice(before).find((line) => JSON.parse(line).level >= 50);
      if (failure) throw new Error(failure);
    },
    async close() {
      await app.close();
      if (!options.database) await services.database.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
