import type { Routes } from '@/server/lib/http/routes';

export function safetyRoutes(routes: Routes) {}
