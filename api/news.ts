import type { Routes } from '@/server/lib/http/routes';

export function newsRoutes(routes: Routes) {}
