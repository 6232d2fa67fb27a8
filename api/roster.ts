import type { Routes } from '@/server/lib/platform/http/routes';

export function rosterRoutes(_routes: Routes) {}
