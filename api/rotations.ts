import type { Routes } from '@/server/lib/platform/http/routes';

export function rotationRoutes(_routes: Routes) {}
