import { serverOrigin } from '@/lib/client/serverOrigin';
import { inviteLinkEndpoints } from '@/types/endpoints/inviteLinks';

import { usePagedRead, useRead, useWrite } from './useEndpoint';
import { switchClub } from './useMe';

/** The address at which a screen opens in any browser. */
export const webAddressOf = (path: string) => serverOrigin() + path;

export const useInviteLinks = (whose: 'mine' | 'everyone') =>
  usePagedRead(inviteLinkEndpoints.list, { everyone: whose === 'everyone' });

export const useCreateInviteLink = () => useWrite(inviteLinkEndpoints.create);
export const useRevokeInviteLink = () => useWrite(inviteLinkEndpoints.revoke);

export const useLinkPreview = (token: string) => useRead(inviteLinkEndpoints.preview, { token });

export const useFollowInviteLink = () =>
  useWrite(inviteLinkEndpoints.follow, { onSuccess: ({ clubId }) => switchClub(clubId) });
