import type { Routes } from '@/server/lib/http/routes';

export function blockRoutes(routes: Routes) {}
