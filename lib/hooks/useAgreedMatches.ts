import { agreedMatchEndpoints } from '@/types/agreedMatches';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

/** Loads nothing without an id. */
export const useAgreedMatch = (agreedMatchId: string | undefined) =>
  useRead(
    agreedMatchEndpoints.get,
    { agreedMatchId: agreedMatchId ?? '' },
    { enabled: Boolean(agreedMatchId) },
  );

/** The coming matches that the member is in. */
export const useAgreedMatches = () => usePagedRead(agreedMatchEndpoints.list, {});

export const useChooseTime = () => useWrite(agreedMatchEndpoints.chooseTime);
export const useGiveCourt = () => useWrite(agreedMatchEndpoints.giveCourt);
export const useLeaveAgreedMatch = () => useWrite(agreedMatchEndpoints.leave);
