import { readMemberProfile } from '@/server/lib/features/connections';
import { listMembers, shareAddress } from '@/server/lib/features/members';
import type { Routes } from '@/server/lib/platform/http/routes';
import { lockClub } from '@/server/lib/platform/transactions';
import { connectionEndpoints } from '@/types/endpoints/connections';
import { memberEndpoints } from '@/types/endpoints/members';

export function memberRoutes(routes: Routes) {
  routes.clubRead(memberEndpoints.list, listMembers);
  routes.clubRead(connectionEndpoints.profile, readMemberProfile);
  routes.userWrite(memberEndpoints.shareEmail, async (change, { clubId, ...choice }) =>
    shareAddress(await lockClub(change, clubId), choice),
  );
}
