import { endFeed, feedTokenOf, readFeed, startFeed } from '@/server/lib/features/calendar';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { addressOf } from '@/types/endpoint';
import { calendarEndpoints } from '@/types/endpoints/calendar';

export function calendarRoutes(routes: Routes) {
  const { settings } = routes.services;
  const feedUrl = (token: string) =>
    `${settings.publicUrl ?? ''}/api${addressOf(calendarEndpoints.feed, { token }).url}`;

  routes.user(calendarEndpoints.mine, async (reader) => {
    const token = await feedTokenOf(reader);
    return { url: token ? feedUrl(token) : null };
  });
  routes.userWrite(calendarEndpoints.start, async (change) => ({ url: feedUrl(await startFeed(change)) }));
  routes.userWrite(calendarEndpoints.end, endFeed);
  routes.anyone(calendarEndpoints.feed, async (moment, { token }) => {
    const content = await readFeed(moment, token, settings.publicUrl);
    return new RawReply(content, { 'content-type': 'text/calendar; charset=utf-8' });
  });
}
