import { readMemberProfile } from '@/server/lib/connections/reading';
import type { Routes } from '@/server/lib/http/routes';
import { listMembers } from '@/server/lib/members/directory';
import { connectionEndpoints } from '@/types/connections';
import { memberEndpoints } from '@/types/members';

export function memberRoutes(routes: Routes) {
  routes.clubRead(memberEndpoints.list, listMembers);
  routes.clubRead(connectionEndpoints.profile, readMemberProfile);
}
