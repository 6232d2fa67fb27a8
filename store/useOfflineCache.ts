import type { DehydratedState } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSignOut, personalStorage } from './personal';

interface OfflineCache {
  /** The newest replies of the query cache, each keyed by user and club. */
  saved?: { replies: DehydratedState };
  clockOffset: number;
}

export const useOfflineCache = create<OfflineCache>()(
  persist((): OfflineCache => ({ clockOffset: 0 }), {
    ...personalStorage<OfflineCache>('offline'),
    skipHydration: true,
  }),
);

onSignOut(() => useOfflineCache.setState({ saved: undefined }));
