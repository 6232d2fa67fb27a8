import type { Routes } from '@/server/lib/http/routes';

export function imageRoutes(routes: Routes) {}
