import '@/lib/client/rankingSync';

import { rankingEndpoints } from '@/types/ranking';

import { prefetch, useRead } from './useEndpoint';

export const useLadder = () => useRead(rankingEndpoints.ladder, {});

export const useProgress = (userId: string) => useRead(rankingEndpoints.progress, { userId });

export const prefetchProgress = (userId: string) => prefetch(rankingEndpoints.progress, { userId });
