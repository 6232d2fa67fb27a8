import Fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

import { mountResources } from '@/api';
import { liveChannel } from '@/api/live';
import { takeZoneRulesFrom } from '@/lib/rules/zoneOffsets';

import { type Courier, startCourier } from './lib/features/delivery';
import { notificationsFor } from './lib/features/notifications';
import { Callers } from './lib/platform/access/callers';
import { installTriggers } from './lib/platform/changes/triggers';
import { isAnswering } from './lib/platform/database/checks';
import { replyWithError } from './lib/platform/http/errors';
import { acceptJson } from './lib/platform/http/input';
import { documentApi } from './lib/platform/http/openapi';
import { createRateLimits } from './lib/platform/http/rateLimits';
import { Routes } from './lib/platform/http/routes';
import { Hub } from './lib/platform/live/hub';
import { hearSignals } from './lib/platform/live/signals';
import { notFound, refusal } from './lib/platform/refusal';
import type { Services } from './lib/platform/services';
import { packagedRules } from './lib/platform/timeZones/zoneRules';
import { announcements } from './lib/workflows/announcements';
import { adoptZoneRules } from './lib/workflows/clubClock';
import { sweep } from './lib/workflows/sweep';

declare module 'fastify' {
  interface FastifyInstance {
    /** Does the timed work that is due. */
    sweep(): Promise<void>;
    /** Carries notices to browsers, phones and mailboxes. */
    courier: Courier;
  }
}

const MAX_JSON_BYTES = 100_000;

/** The API, not yet listening. */
export async function buildApp(
  services: Services,
  options: FastifyServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: replyWithError,
    // Addresses hold searched names and invite tokens, which must not reach the log.
    logController: new LogController({ disableRequestLogging: true }),
    ...options,
  });
  takeZoneRulesFrom(packagedRules);
  await installTriggers(services.database.db, announcements);
  for (const clubId of await adoptZoneRules(services))
    app.log.warn({ clubId }, 'New time zone rules would make plans overlap, so they keep their instants.');
  const feed = await hearSignals(services.database);
  // Each memory listens for as long as the app lives, so their number is no leak.
  feed.setMaxListeners(0);
  const callers = new Callers(services, feed);

  app.setErrorHandler(replyWithError);
  // Phones set their own clock by this header, so it must come from the clock that decides.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('date', services.clock().toUTCString());
    done();
  });
  const courier = startCourier(services, feed, app.log);
  app.decorate('courier', courier).addHook('onClose', courier.stop);
  app.decorate('sweep', () => sweep(services, app.log).then(courier.wake));

  for (const path of ['/health', '/api/health']) {
    app.get(path, async (_request, reply) => {
      if (!(await isAnswering(services.database))) throw refusal('unavailable');
      return reply.header('cache-control', 'no-store').send({ status: 'ok' });
    });
  }

  app.register(
    async (api) => {
      acceptJson(api);
      api.setNotFoundHandler(() => Promise.reject(notFound()));
      await documentApi(api);
      await liveChannel(api, new Hub(services, callers, notificationsFor, feed, app.log), services.settings);
      const limits = await createRateLimits(api, services.settings.rateLimitFactor);
      await mountResources(new Routes(api, services, limits, feed, callers));
    },
    { prefix: '/api' },
  );
  return app;
}
