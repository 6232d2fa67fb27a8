import { auditEndpoints } from '@/types/audit';
import { blockEndpoints } from '@/types/blocks';
import { calendarEndpoints } from '@/types/calendar';
import { clubDataEndpoints, type Days } from '@/types/clubData';
import { courtEndpoints } from '@/types/courts';
import { deviceEndpoints } from '@/types/devices';
import { inviteLinkEndpoints } from '@/types/inviteLinks';
import { rosterEndpoints } from '@/types/roster';

import { usePagedReadAhead, useReadAhead } from './useEndpoint';

// What the pages of a menu read as they open. tests/e2e/readAhead.spec.ts keeps these in step with them.

export function useAdminPagesAhead(usageDays: Days) {
  useReadAhead(courtEndpoints.list, {});
  useReadAhead(blockEndpoints.closures, {});
  usePagedReadAhead(blockEndpoints.series, {});
  useReadAhead(rosterEndpoints.progress, {});
  usePagedReadAhead(rosterEndpoints.list, { q: '', show: 'waiting' });
  usePagedReadAhead(inviteLinkEndpoints.list, { everyone: true });
  useReadAhead(clubDataEndpoints.usage, usageDays);
  usePagedReadAhead(auditEndpoints.list, {});
}

export function useSettingsPagesAhead() {
  useReadAhead(deviceEndpoints.myReach, {});
  useReadAhead(calendarEndpoints.mine, {});
}
