import { createClub, searchClubs } from '@/server/lib/features/clubs';
import { requestMembership } from '@/server/lib/features/members';
import type { Routes } from '@/server/lib/platform/http/routes';
import { lockClub } from '@/server/lib/platform/transactions';
import { closeAsSoleMember, leaveClub } from '@/server/lib/workflows/leaving/leaving';
import { clubEndpoints } from '@/types/clubs';

export function clubRoutes(routes: Routes) {
  routes.user(clubEndpoints.search, searchClubs);
  routes.userWrite(clubEndpoints.create, createClub);
  routes.clubRead(clubEndpoints.get, async ({ club }) => club);
  routes.userWrite(clubEndpoints.join, async (change, { clubId }) =>
    requestMembership(await lockClub(change, clubId)),
  );
  routes.userWrite(clubEndpoints.leave, async (change, { clubId }) =>
    leaveClub(await lockClub(change, clubId)),
  );
  routes.clubWrite(clubEndpoints.close, closeAsSoleMember);
}
