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
  /** One for each source, the last edited first. */
  byClub: Partial<Record<string, KeptDraft[]>>;
  restored: boolean;
}

/** The results that a member has entered in each club and not yet saved. They outlive the app being closed. */
export const useMatchDrafts = create<MatchDrafts>()(
  persist((): MatchDrafts => ({ byClub: {}, restored: false }), {
    ...personalStorage<Pick<MatchDrafts, 'byClub'>>('matchDrafts'),
    partialize: ({ byClub }) => ({ byClub }),
    onRehydrateStorage: () => () => useMatchDrafts.setState({ restored: true }),
  }),
);

export const changeDrafts = (clubId: string, change: (kept: KeptDraft[]) => KeptDraft[]) =>
  useMatchDrafts.setState(({ byClub }) => ({
    byClub: { ...byClub, [clubId]: change(byClub[clubId] ?? []) },
  }));

onSignOut(() => useMatchDrafts.setState({ byClub: {} }));
