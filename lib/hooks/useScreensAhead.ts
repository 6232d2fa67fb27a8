import type { Days } from '@/types/clubData';
import { auditEndpoints } from '@/types/endpoints/audit';
import { blockEndpoints } from '@/types/endpoints/blocks';
import { calendarEndpoints } from '@/types/endpoints/calendar';
import { clubDataEndpoints } from '@/types/endpoints/clubData';
import { courtEndpoints } from '@/types/endpoints/courts';
import { deviceEndpoints } from '@/types/endpoints/devices';
import { inviteLinkEndpoints } from '@/types/endpoints/inviteLinks';
import { rosterEndpoints } from '@/types/endpoints/roster';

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
