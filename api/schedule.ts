import type { Routes } from '@/server/lib/http/routes';

export function scheduleRoutes(routes: Routes) {}
