import type { Routes } from '@/server/lib/http/routes';

export function inviteLinkRoutes(routes: Routes) {}
