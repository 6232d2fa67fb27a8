import type { Routes } from '@/server/lib/http/routes';

export function eventRoutes(routes: Routes) {}
