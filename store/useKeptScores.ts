import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { SetScore } from '@/types/matches';

import { onSignOut, personalStorage } from './personal';

export interface KeptScore {
  rotationId: string;
  gameId: string;
  sets: SetScore[];
  replaces?: SetScore[];
}

/** The scores of rotation games that were entered on this phone and have not reached the server. */
export const useKeptScores = create<{ scores: KeptScore[] }>()(
  persist((): { scores: KeptScore[] } => ({ scores: [] }), personalStorage('keptScores')),
);

export const dropKeptScore = (gameId: string) =>
  useKeptScores.setState(({ scores }) => ({ scores: scores.filter((kept) => kept.gameId !== gameId) }));

export function keepScore(score: KeptScore) {
  dropKeptScore(score.gameId);
  useKeptScores.setState(({ scores }) => ({ scores: [...scores, score] }));
}

onSignOut(() => useKeptScores.setState({ scores: [] }));
