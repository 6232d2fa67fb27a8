import { readSchedule } from '@/server/lib/booking/schedule';
import type { Routes } from '@/server/lib/http/routes';
import { scheduleEndpoints } from '@/types/schedule';

export function scheduleRoutes(routes: Routes) {
  routes.clubRead(scheduleEndpoints.list, readSchedule);
}
