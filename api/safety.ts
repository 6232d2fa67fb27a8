import { closeReport, listReports, reportMember } from '@/server/lib/features/safety';
import type { Routes } from '@/server/lib/platform/http/routes';
import { blockMember, listBlocked, unblockMember } from '@/server/lib/workflows/memberBlocks';
import { safetyEndpoints } from '@/types/endpoints/safety';

export function safetyRoutes(routes: Routes) {
  routes.clubRead(safetyEndpoints.blocked, listBlocked);
  routes.clubWrite(safetyEndpoints.block, blockMember);
  routes.clubWrite(safetyEndpoints.unblock, unblockMember);
  routes.clubWrite(safetyEndpoints.report, reportMember);
  routes.clubRead(safetyEndpoints.reports, listReports);
  routes.clubWrite(safetyEndpoints.closeReport, closeReport);
}
