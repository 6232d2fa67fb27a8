import { shortNamesOf } from '@/components/people/shortNames';
import { useNow } from '@/lib/hooks/useNow';
import { useUnsentScores } from '@/lib/hooks/useScoreSending';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import { openRounds, takesScore } from '@/lib/rules/rotation/rounds';
import type { Rotation, RotationGame } from '@/types/rotations';

import { namedPlayers } from './namedPlayers';

export interface BoardGame extends RotationGame {
  /** Its score is only on this phone. */
  isUnsent: boolean;
}

/** A rotation as this phone shows it: the plan moves on with the scores that could not be sent yet. */
export function useBoard(rotation: Rotation) {
  const text = useText();
  const hasExpired = hasPassed(rotation.expiresAt, useNow());
  const unsent = useUnsentScores(rotation.id);
  const players = namedPlayers(rotation.players, text);
  const shortName = shortNamesOf(players, text.nameOf);
  const games = rotation.games.map((game): BoardGame => {
    const kept = unsent.find(({ gameId }) => gameId === game.id);
    return { ...game, sets: kept?.sets ?? game.sets, isUnsent: kept !== undefined };
  });
  return {
    rotation,
    players,
    games,
    unsent,
    /** The rounds with games left. The first is on court. */
    rounds: hasExpired ? [] : openRounds(games),
    mayChange: rotation.mayChange && !hasExpired,
    mayScore: (game: RotationGame) => rotation.mayChange && takesScore(game, hasExpired),
    gamesOf: (round: number) => games.filter((game) => game.round === round),
    playersAmong: (ids: readonly string[]) =>
      ids.flatMap((id) => players.find((player) => player.id === id) ?? []),
    shortName,
    namesIn: (game: RotationGame) => ({ A: game.teamA.map(shortName), B: game.teamB.map(shortName) }),
  };
}

export type Board = ReturnType<typeof useBoard>;
