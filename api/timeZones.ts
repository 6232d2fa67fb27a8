import type { Routes } from '@/server/lib/platform/http/routes';
import { searchTimeZones } from '@/server/lib/platform/timeZones/search';
import { timeZoneEndpoints } from '@/types/endpoints/timeZones';

export function timeZoneRoutes(routes: Routes) {
  routes.user(timeZoneEndpoints.search, (_, { q }) => searchTimeZones(q));
}
