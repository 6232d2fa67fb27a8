import { PAGE_MAX } from '@/types/constants';
import { auditEndpoints } from '@/types/endpoints/audit';
import { memberEndpoints } from '@/types/endpoints/members';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useWaitingCounts = () => useRead(memberEndpoints.waiting, {});

export const useJoinRequests = () =>
  usePagedRead(memberEndpoints.list, { status: 'pending', limit: PAGE_MAX });

export const useChangeMember = () => useWrite(memberEndpoints.update);

export const useApproveRequests = () => useWrite(memberEndpoints.approve);

export const useAuditLog = () => usePagedRead(auditEndpoints.list, {});

export const useIsAlone = () => useRead(memberEndpoints.list, { limit: 2 }).data?.items.length === 1;
