import { useMemo } from 'react';

import { problemOf } from '@/lib/client/ApiError';
import { dropKeptScore, keepScore, type KeptScore, useKeptScores } from '@/store/useKeptScores';
import type { ErrorCode } from '@/types/errors';

import { useRotationWrite } from './useRotations';

export type DuplicateAnswer = { allowDuplicate: true } | { isRecorded: true };

/** After these the same score can still be sent. */
const PASSING: ErrorCode[] = ['unreachable', 'outcome_unknown', 'server_fault', 'possible_duplicate'];

export function useUnsentScores(rotationId: string) {
  const scores = useKeptScores((kept) => kept.scores);
  return useMemo(() => scores.filter((score) => score.rotationId === rotationId), [scores, rotationId]);
}

/** Sends a rotation's scores. One that does not get through is kept on the phone. */
export function useScoreSending() {
  const write = useRotationWrite('enterScore');
  async function send(score: KeptScore, duplicate?: DuplicateAnswer) {
    try {
      await write.mutateAsync({ ...score, ...duplicate });
      dropKeptScore(score.gameId);
    } catch (error) {
      if (PASSING.includes(problemOf(error).code)) keepScore(score);
      else dropKeptScore(score.gameId);
      throw error;
    }
  }
  return { send, isSending: write.isPending, problem: write.error?.problem, reset: write.reset };
}
