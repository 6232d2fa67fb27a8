import type { Routes } from '@/server/lib/platform/http/routes';

export function agreedMatchRoutes(_routes: Routes) {}
