import type { Routes } from '@/server/lib/http/routes';

export function matchRoutes(routes: Routes) {}
