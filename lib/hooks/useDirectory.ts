import { connectionEndpoints } from '@/types/connections';
import type { InputOf } from '@/types/endpoint';
import { memberEndpoints } from '@/types/members';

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
