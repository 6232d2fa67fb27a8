import { createClub, searchClubs } from '@/server/lib/features/clubs';
import type { Routes } from '@/server/lib/platform/http/routes';
import { lockClub } from '@/server/lib/platform/transactions';
import { joinClub } from '@/server/lib/workflows/joining';
import { closeClub, leaveClub } from '@/server/lib/workflows/leaving/leaving';
import { clubEndpoints } from '@/types/endpoints/clubs';

export function clubRoutes(routes: Routes) {
  routes.user(clubEndpoints.search, searchClubs);
  routes.userWrite(clubEndpoints.create, createClub);
  routes.clubRead(clubEndpoints.get, async ({ club }) => club);
  routes.userWrite(clubEndpoints.join, async (change, { clubId, ...application }) =>
    joinClub(await lockClub(change, clubId), application),
  );
  routes.userWrite(clubEndpoints.leave, async (change, { clubId, ...input }) =>
    leaveClub(await lockClub(change, clubId), input),
  );
  routes.clubWrite(clubEndpoints.close, closeClub);
}
