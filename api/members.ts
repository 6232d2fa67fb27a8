import type { Routes } from '@/server/lib/http/routes';

export function memberRoutes(routes: Routes) {}
