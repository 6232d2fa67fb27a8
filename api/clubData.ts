import { exportCsv, readUsage } from '@/server/lib/features/clubData';
import type { MemberReading } from '@/server/lib/platform/context';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import type { Days, ExportKind } from '@/types/clubData';
import { clubDataEndpoints } from '@/types/endpoints/clubData';

export function clubDataRoutes(routes: Routes) {
  const csv = async (admin: MemberReading, kind: ExportKind, days: Partial<Days> = {}) =>
    new RawReply(await exportCsv(routes.services, admin, kind, days), {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="${kind}.csv"`,
    });

  routes.clubRead(clubDataEndpoints.members, (admin) => csv(admin, 'members'));
  routes.clubRead(clubDataEndpoints.bookings, (admin, days) => csv(admin, 'bookings', days));
  routes.clubRead(clubDataEndpoints.matches, (admin, days) => csv(admin, 'matches', days));
  routes.clubRead(clubDataEndpoints.usage, readUsage);
}
