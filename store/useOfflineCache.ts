import type { DehydratedState } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSignOut, personalStorage } from './personal';

export interface SavedReplies {
  /** The newest replies of the query cache, each keyed by user and club. */
  replies: DehydratedState;
  /** The build that saved them, and the hashes of those that it took over from another and never checked. */
  build?: string;
  unchecked?: string[];
}

interface OfflineCache {
  saved?: SavedReplies;
  clockOffset: number;
}

export const useOfflineCache = create<OfflineCache>()(
  persist((): OfflineCache => ({ clockOffset: 0 }), {
    ...personalStorage<OfflineCache>('offline'),
    skipHydration: true,
  }),
);

onSignOut(() => useOfflineCache.setState({ saved: undefined }));
