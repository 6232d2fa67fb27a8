import type { Routes } from '@/server/lib/http/routes';

export function invitationRoutes(routes: Routes) {}
