import { useQuery } from '@tanstack/react-query';

import type { ApiError } from '@/lib/client/ApiError';
import { readOptions } from '@/lib/client/reads';
import type { MatchRequest } from '@/lib/rules/matchMoves';
import type { InputOf } from '@/types/endpoint';
import { matchEndpoints } from '@/types/endpoints/matches';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useMatchResult = (matchId: string | undefined) =>
  useRead(matchEndpoints.get, { matchId: matchId ?? '' }, { enabled: Boolean(matchId) });

export const useMatchList = (filters: InputOf<typeof matchEndpoints.list>) =>
  usePagedRead(matchEndpoints.list, filters);

export const useMatchesToConfirm = () => usePagedRead(matchEndpoints.toConfirm, { limit: 20 });

/** Read afresh at each opening and never kept, since an old preview would mislead. */
export const useVoidPreview = (matchId: string) =>
  useQuery({ ...readOptions(matchEndpoints.voidPreview, { matchId }), gcTime: 0, staleTime: 0 });

export const useRecordMatch = () => useWrite(matchEndpoints.record);

export const useMatchRequest = (
  request: MatchRequest,
  outcomes: { onSuccess: () => void; onError: (error: ApiError) => void },
) => useWrite(matchEndpoints[request], outcomes);
