import {
  endConnection,
  listConnections,
  requestConnection,
  suggestMembers,
} from '@/server/lib/features/connections';
import { connectedIds } from '@/server/lib/features/relations';
import type { Routes } from '@/server/lib/platform/http/routes';
import { connectionEndpoints } from '@/types/endpoints/connections';

export function connectionRoutes(routes: Routes) {
  routes.clubRead(connectionEndpoints.list, listConnections);
  routes.clubRead(connectionEndpoints.ids, async ({ db, club, userId }) => ({
    userIds: await connectedIds(db, club.id, userId),
  }));
  routes.clubRead(connectionEndpoints.suggestions, suggestMembers);
  routes.clubWrite(connectionEndpoints.request, requestConnection);
  routes.clubWrite(connectionEndpoints.end, endConnection);
}
