import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DraftSource, MatchDraft } from '@/lib/rules/matchDraft';

import { onSignOut, personalStorage } from './personal';

export interface KeptDraft {
  draft: MatchDraft;
  source: DraftSource;
  editedAt: string;
}

interface MatchDrafts {
  byClub: Partial<Record<string, KeptDraft>>;
  restored: boolean;
}

/** The result that a member has entered in each club and not yet saved. It outlives the app being closed. */
export const useMatchDrafts = create<MatchDrafts>()(
  persist((): MatchDrafts => ({ byClub: {}, restored: false }), {
    ...personalStorage<Pick<MatchDrafts, 'byClub'>>('matchDrafts'),
    partialize: ({ byClub }) => ({ byClub }),
    onRehydrateStorage: () => () => useMatchDrafts.setState({ restored: true }),
  }),
);

export const keepDraft = (clubId: string, kept: KeptDraft | undefined) =>
  useMatchDrafts.setState(({ byClub }) => ({ byClub: { ...byClub, [clubId]: kept } }));

onSignOut(() => useMatchDrafts.setState({ byClub: {} }));
