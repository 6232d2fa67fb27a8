import type { Routes } from '@/server/lib/http/routes';
import { listComingReminders } from '@/server/lib/notifications/reminders';
import { registerDevice } from '@/server/lib/push/devices';
import { deviceEndpoints } from '@/types/devices';

export function deviceRoutes(routes: Routes) {
  routes.userWrite(deviceEndpoints.register, async (change, device) => ({
    endpointId: await registerDevice(change, device),
    hasGateway: routes.services.pushSender !== null,
  }));
  routes.user(deviceEndpoints.reminders, listComingReminders);
}
