import type { Routes } from '@/server/lib/http/routes';

export function deviceRoutes(routes: Routes) {}
