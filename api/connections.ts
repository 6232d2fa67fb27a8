import { listConnections } from '@/server/lib/connections/reading';
import { connectedIds } from '@/server/lib/connections/relations';
import { endConnection, requestConnection } from '@/server/lib/connections/requests';
import { suggestMembers } from '@/server/lib/connections/suggestions';
import type { Routes } from '@/server/lib/http/routes';
import { connectionEndpoints } from '@/types/connections';

export function connectionRoutes(routes: Routes) {
  routes.clubRead(connectionEndpoints.list, listConnections);
  routes.clubRead(connectionEndpoints.ids, async ({ db, club, userId }) => ({
    userIds: await connectedIds(db, club.id, userId),
  }));
  routes.clubRead(connectionEndpoints.suggestions, suggestMembers);
  routes.clubWrite(connectionEndpoints.request, requestConnection);
  routes.clubWrite(connectionEndpoints.end, endConnection);
}
