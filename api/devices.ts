import { listComingReminders, registerDevice } from '@/server/lib/features/delivery';
import type { Routes } from '@/server/lib/platform/http/routes';
import { deviceEndpoints } from '@/types/devices';

export function deviceRoutes(routes: Routes) {
  routes.userWrite(deviceEndpoints.register, async (change, device) => ({
    endpointId: await registerDevice(change, device),
    hasGateway: routes.services.pushSender !== null,
  }));
  routes.user(deviceEndpoints.reminders, listComingReminders);
}
