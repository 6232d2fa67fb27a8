import { safetyEndpoints } from '@/types/endpoints/safety';

import { usePagedRead, useWrite } from './useEndpoint';

export const useBlockedMembers = () => usePagedRead(safetyEndpoints.blocked, {});
export const useBlockMember = () => useWrite(safetyEndpoints.block);
export const useUnblockMember = () => useWrite(safetyEndpoints.unblock);
export const useReportMember = () => useWrite(safetyEndpoints.report);
export const useReports = (closed: boolean) => usePagedRead(safetyEndpoints.reports, { closed });
export const useCloseReport = () => useWrite(safetyEndpoints.closeReport);
