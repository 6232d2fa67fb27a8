import { createLink, findLink, followLink, listLinks, revokeLink } from '@/server/lib/features/inviteLinks';
import type { Routes } from '@/server/lib/platform/http/routes';
import { inviteLinkEndpoints } from '@/types/endpoints/inviteLinks';

export function inviteLinkRoutes(routes: Routes) {
  routes.clubWrite(inviteLinkEndpoints.create, createLink);
  routes.clubRead(inviteLinkEndpoints.list, listLinks);
  routes.clubWrite(inviteLinkEndpoints.revoke, revokeLink);
  routes.anyone(inviteLinkEndpoints.preview, findLink);
  routes.userWrite(inviteLinkEndpoints.follow, followLink);
}
