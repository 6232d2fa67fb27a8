import type { Routes } from '@/server/lib/http/routes';

export function connectionRoutes(routes: Routes) {}
