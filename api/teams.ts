import type { Routes } from '@/server/lib/http/routes';

export function teamRoutes(routes: Routes) {}
