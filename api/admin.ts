import { listAudit } from '@/server/lib/features/audit';
import { approveRequests } from '@/server/lib/features/members';
import type { Routes } from '@/server/lib/platform/http/routes';
import { countWaiting, updateMember } from '@/server/lib/workflows/administration';
import { auditEndpoints } from '@/types/endpoints/audit';
import { memberEndpoints } from '@/types/endpoints/members';

export function adminRoutes(routes: Routes) {
  routes.clubWrite(memberEndpoints.update, updateMember);
  routes.clubWrite(memberEndpoints.approve, approveRequests);
  routes.clubRead(memberEndpoints.waiting, countWaiting);
  routes.clubRead(auditEndpoints.list, listAudit);
}
