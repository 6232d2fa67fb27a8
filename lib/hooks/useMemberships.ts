import { call } from '@/lib/client/call';
import { accountEndpoints } from '@/types/endpoints/account';
import { clubEndpoints } from '@/types/endpoints/clubs';
import { memberEndpoints } from '@/types/endpoints/members';

import { patchRead, usePagedRead, useWrite } from './useEndpoint';

export const useClubSearch = (q: string) => usePagedRead(clubEndpoints.search, { q }, { keepPrevious: true });

export const useCreateClub = () => useWrite(clubEndpoints.create);

/** The next screen is chosen from the memberships, so a request only counts as done once they show it. */
export async function reloadMemberships() {
  const me = await call(accountEndpoints.me, {});
  patchRead(accountEndpoints.me, {}, () => me);
}

export const useAskToJoin = () => useWrite(clubEndpoints.join, { onSuccess: reloadMemberships });

export const useWithdrawRequest = () => useWrite(clubEndpoints.leave, { onSuccess: reloadMemberships });

export const useShareEmail = () => useWrite(memberEndpoints.shareEmail, { onSuccess: reloadMemberships });
