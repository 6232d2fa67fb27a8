import { endConnectionsOf } from '../../features/connections';
import { leaveInvitations } from '../../features/invitations';
import { revokeLinksOf } from '../../features/inviteLinks';
import type { ClubChange } from '../../platform/context';

export async function releaseSocialTies(change: ClubChange, userId: string) {
  await leaveInvitations(change, userId);
  await endConnectionsOf(change, userId);
  await revokeLinksOf(change, userId);
}
