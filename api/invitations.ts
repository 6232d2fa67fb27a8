import {
  acceptInvitation,
  declineInvitation,
  findInvitation,
  invitationsById,
  listInvitations,
  sendInvitations,
  withdrawInvitation,
} from '@/server/lib/features/invitations';
import type { Routes } from '@/server/lib/platform/http/routes';
import { invitationEndpoints } from '@/types/invitations';

export function invitationRoutes(routes: Routes) {
  routes.clubWrite(invitationEndpoints.send, async (change, { userId, ...occasion }) =>
    invitationsById(change, await sendInvitations(change, [userId], occasion)).executeTakeFirstOrThrow(),
  );
  routes.clubWrite(invitationEndpoints.sendSeveral, async (change, { userIds, ...occasion }) => ({
    items: await invitationsById(change, await sendInvitations(change, userIds, occasion)).execute(),
    nextCursor: null,
  }));
  routes.clubRead(invitationEndpoints.list, listInvitations);
  routes.clubRead(invitationEndpoints.get, findInvitation);
  routes.clubWrite(invitationEndpoints.accept, acceptInvitation);
  routes.clubWrite(invitationEndpoints.decline, declineInvitation);
  routes.clubWrite(invitationEndpoints.withdraw, withdrawInvitation);
}
