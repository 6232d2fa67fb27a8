import { readMemberProfile } from '@/server/lib/features/connections';
import { listMembers } from '@/server/lib/features/members';
import type { Routes } from '@/server/lib/platform/http/routes';
import { connectionEndpoints } from '@/types/connections';
import { memberEndpoints } from '@/types/members';

export function memberRoutes(routes: Routes) {
  routes.clubRead(memberEndpoints.list, listMembers);
  routes.clubRead(connectionEndpoints.profile, readMemberProfile);
}
