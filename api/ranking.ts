import type { Routes } from '@/server/lib/http/routes';

export function rankingRoutes(routes: Routes) {}
