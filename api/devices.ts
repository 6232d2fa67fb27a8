import {
  listComingReminders,
  pushKeysOf,
  reachOfClub,
  reachOfMember,
  registerDevice,
  sendTest,
  unregisterDevice,
  unsubscribe,
  unsubscribeOffer,
} from '@/server/lib/features/delivery';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { deviceEndpoints } from '@/types/endpoints/devices';

const asPage = (html: string) => new RawReply(html, { 'content-type': 'text/html; charset=utf-8' });

export function deviceRoutes(routes: Routes) {
  const { services } = routes;
  routes.userWrite(deviceEndpoints.register, (change, device) => registerDevice(change, device, services));
  routes.userWrite(deviceEndpoints.unregister, unregisterDevice);
  routes.anyone(deviceEndpoints.pushKey, async ({ db }) => ({ publicKey: (await pushKeysOf(db)).publicKey }));
  routes.user(deviceEndpoints.reminders, listComingReminders);

  routes.user(deviceEndpoints.myReach, (reader) => reachOfMember(reader, services));
  routes.clubRead(deviceEndpoints.clubReach, (reading) => reachOfClub(reading, services));
  routes.clubWrite(deviceEndpoints.test, sendTest);

  routes.anyone(deviceEndpoints.unsubscribePage, async (_, { token }) =>
    asPage(await unsubscribeOffer(services, token)),
  );
  routes.takeAnyBody(deviceEndpoints.unsubscribe);
  routes.anyone(deviceEndpoints.unsubscribe, async (_, { token }) =>
    asPage(await unsubscribe(services, token)),
  );
}
