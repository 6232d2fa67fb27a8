import { changeEvent, createEvent } from '@/server/lib/events/organising';
import { listEvents, readEvent } from '@/server/lib/events/reading';
import { register, withdraw } from '@/server/lib/events/registering';
import type { Routes } from '@/server/lib/http/routes';
import { eventEndpoints } from '@/types/events';

export function eventRoutes(routes: Routes) {
  routes.clubRead(eventEndpoints.list, listEvents);
  routes.clubRead(eventEndpoints.get, readEvent);
  routes.clubWrite(eventEndpoints.create, createEvent);
  routes.clubWrite(eventEndpoints.update, changeEvent);
  routes.clubWrite(eventEndpoints.register, register);
  routes.clubWrite(eventEndpoints.withdraw, withdraw);
}
