import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Progress } from '@/types/ranking';

import { onSignOut, personalStorage } from './personal';

export type SeenRating = Pick<Progress, 'rating' | 'rank' | 'ratedMatches'>;

interface SeenRatings {
  byClub: Partial<Record<string, SeenRating>>;
  restored: boolean;
}

/** The member's figures in each club as this phone last showed them, so that a change is announced once. */
export const useSeenRatings = create<SeenRatings>()(
  persist((): SeenRatings => ({ byClub: {}, restored: false }), {
    ...personalStorage<Pick<SeenRatings, 'byClub'>>('seenRatings'),
    partialize: ({ byClub }) => ({ byClub }),
    onRehydrateStorage: () => () => useSeenRatings.setState({ restored: true }),
  }),
);

export const markRatingSeen = (clubId: string, { rating, rank, ratedMatches }: SeenRating) =>
  useSeenRatings.setState(({ byClub }) => ({
    byClub: { ...byClub, [clubId]: { rating, rank, ratedMatches } },
  }));

onSignOut(() => useSeenRatings.setState({ byClub: {} }));
