import type { Routes } from '@/server/lib/platform/http/routes';

export function clubDataRoutes(_routes: Routes) {}
