import { listEvents, readEvent, register, withdraw } from '@/server/lib/features/events';
import type { Routes } from '@/server/lib/platform/http/routes';
import { editEvent, publishEvent } from '@/server/lib/workflows/courts/eventCourts';
import { eventEndpoints } from '@/types/endpoints/events';

export function eventRoutes(routes: Routes) {
  routes.clubRead(eventEndpoints.list, listEvents);
  routes.clubRead(eventEndpoints.get, readEvent);
  routes.clubWrite(eventEndpoints.create, publishEvent);
  routes.clubWrite(eventEndpoints.update, editEvent);
  routes.clubWrite(eventEndpoints.register, register);
  routes.clubWrite(eventEndpoints.withdraw, withdraw);
}
