import { lockClub } from '@/server/lib/changes';
import { createClub, searchClubs } from '@/server/lib/clubs/clubs';
import { closeAsSoleMember, leaveClub } from '@/server/lib/departure/leaving';
import type { Routes } from '@/server/lib/http/routes';
import { requestMembership } from '@/server/lib/members/requests';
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
