import type { Routes } from '@/server/lib/http/routes';

export function bookingRoutes(routes: Routes) {}
