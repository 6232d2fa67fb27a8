import { timeZoneEndpoints } from '@/types/endpoints/timeZones';

import { useRead } from './useEndpoint';

export const useTimeZoneSearch = (q: string) =>
  useRead(timeZoneEndpoints.search, { q }, { keepPrevious: true });
