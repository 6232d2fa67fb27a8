import { listUsualPeople, readSchedule } from '@/server/lib/features/schedule';
import type { Routes } from '@/server/lib/platform/http/routes';
import { scheduleEndpoints } from '@/types/endpoints/schedule';

export function scheduleRoutes(routes: Routes) {
  routes.clubRead(scheduleEndpoints.list, readSchedule);
  routes.clubRead(scheduleEndpoints.usualPeople, listUsualPeople);
}
