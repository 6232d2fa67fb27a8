import type { InputOf } from '@/types/endpoint';
import { connectionEndpoints } from '@/types/endpoints/connections';
import { memberEndpoints } from '@/types/endpoints/members';

import { prefetch, usePagedRead, useRead } from './useEndpoint';

export type DirectoryFilters = Pick<
  InputOf<typeof memberEndpoints.list>,
  'q' | 'level' | 'role' | 'lastPlay' | 'connected' | 'invitable' | 'order'
>;

export const useDirectory = (filters: DirectoryFilters) =>
  usePagedRead(memberEndpoints.list, filters, { keepPrevious: true });

export const useMemberProfile = (userId: string, enabled = true) =>
  useRead(connectionEndpoints.profile, { userId }, { enabled });

export const prefetchMemberProfile = (userId: string) => prefetch(connectionEndpoints.profile, { userId });
