import '@/lib/client/rankingSync';

import { useMemo } from 'react';

import { everyoneOn } from '@/lib/rules/ladder';
import type { InputOf } from '@/types/endpoint';
import { rankingEndpoints } from '@/types/endpoints/ranking';

import { prefetch, useRead, useReadAhead } from './useEndpoint';

export const useLadder = () => useRead(rankingEndpoints.ladder, {});

/** Every active member's entry, by user id. */
export function useLadderEntries() {
  const ladder = useLadder().data;
  return useMemo(
    () => ladder && new Map(everyoneOn(ladder).map((entry) => [entry.user.id, entry])),
    [ladder],
  );
}

export const useLeaders = (input: InputOf<typeof rankingEndpoints.leaders>) =>
  useRead(rankingEndpoints.leaders, input);

export function useLeadersAhead() {
  useReadAhead(rankingEndpoints.leaders, { period: 'month' });
  useReadAhead(rankingEndpoints.leaders, { period: 'year' });
}

export const useProgress = (userId: string) => useRead(rankingEndpoints.progress, { userId });

export const prefetchProgress = (userId: string) => prefetch(rankingEndpoints.progress, { userId });
