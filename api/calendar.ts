import type { FastifyRequest } from 'fastify';

import { endFeed, feedTokenOf, readFeed, startFeed } from '@/server/lib/features/calendar';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { calendarEndpoints } from '@/types/calendar';
import { addressOf } from '@/types/endpoint';

export function calendarRoutes(routes: Routes) {
  const originOf = ({ protocol, host }: FastifyRequest) =>
    routes.services.settings.publicUrl ?? `${protocol}://${host}`;
  const feedUrl = (request: FastifyRequest, token: string) =>
    `${originOf(request)}/api${addressOf(calendarEndpoints.feed, { token }).url}`;

  routes.user(calendarEndpoints.mine, async (reader, _, request) => {
    const token = await feedTokenOf(reader);
    return { url: token ? feedUrl(request, token) : null };
  });
  routes.userWrite(calendarEndpoints.start, async (change, _, request) => ({
    url: feedUrl(request, await startFeed(change)),
  }));
  routes.userWrite(calendarEndpoints.end, endFeed);
  routes.anyone(calendarEndpoints.feed, async (moment, { token }, request) => {
    const content = await readFeed(moment, token, originOf(request));
    return new RawReply(content, { 'content-type': 'text/calendar; charset=utf-8' });
  });
}
