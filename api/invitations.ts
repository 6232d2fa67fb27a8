import {
  acceptInvitation,
  declineInvitation,
  findInvitation,
  listInvitations,
  nudgeInvitees,
  sendInvitations,
  withdrawInvitation,
} from '@/server/lib/features/invitations';
import type { Routes } from '@/server/lib/platform/http/routes';
import { notFound } from '@/server/lib/platform/refusal';
import { invitationEndpoints } from '@/types/endpoints/invitations';

export function invitationRoutes(routes: Routes) {
  routes.clubWrite(invitationEndpoints.send, async (change, { userId, ...occasion }) => {
    const [invitation] = await sendInvitations(change, [userId], occasion);
    if (!invitation) throw notFound();
    return invitation;
  });
  routes.clubWrite(invitationEndpoints.sendSeveral, async (change, { userIds, ...occasion }) => ({
    items: await sendInvitations(change, userIds, occasion),
    nextCursor: null,
  }));
  routes.clubRead(invitationEndpoints.list, listInvitations);
  routes.clubRead(invitationEndpoints.get, findInvitation);
  routes.clubWrite(invitationEndpoints.accept, acceptInvitation);
  routes.clubWrite(invitationEndpoints.decline, declineInvitation);
  routes.clubWrite(invitationEndpoints.nudge, nudgeInvitees);
  routes.clubWrite(invitationEndpoints.withdraw, withdrawInvitation);
}
