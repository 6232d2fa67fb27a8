import type { Routes } from '@/server/lib/http/routes';

export function courtRoutes(routes: Routes) {}
