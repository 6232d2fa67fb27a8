import type { Routes } from '@/server/lib/platform/http/routes';

export function calendarRoutes(_routes: Routes) {}
