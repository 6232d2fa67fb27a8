import type { SetScore } from '@/types/matches';
import type { RotationGame, RotationPlayer } from '@/types/rotations';

import { seatsOf } from '../matchResult';

interface Scheduled {
  round: number;
  sets: readonly SetScore[] | null;
}

/** The rounds that still have a game to play, in order. The first is on court. */
export const openRounds = (games: readonly Scheduled[]) =>
  [...new Set(games.filter((game) => !game.sets).map((game) => game.round))].sort(
    (one, other) => one - other,
  );

/**
 * The games that a new draw leaves alone: those played, and those on court, which may be under way.
 * One on court goes only if it has lost a player or its court.
 */
export function keptGames<Game extends Scheduled & { court: number; playerIds: string[] }>(
  games: readonly Game[],
  available: { playerIds: readonly string[]; courts: number },
) {
  const [onCourt] = openRounds(games);
  const canGoOn = ({ round, court, playerIds }: Game) =>
    round === onCourt &&
    court <= available.courts &&
    playerIds.every((id) => available.playerIds.includes(id));
  return games.filter((game) => game.sets || canGoOn(game));
}

export const restingIn = (round: readonly RotationGame[], players: readonly RotationPlayer[]) =>
  players.filter(
    ({ id, presence }) => presence === 'in' && !round.some((game) => seatsOf(game).includes(id)),
  );

/** Whether a score can be entered for a game now. A void one can be entered afresh. */
export const takesScore = ({ matchStatus }: Pick<RotationGame, 'matchStatus'>, hasExpired: boolean) =>
  matchStatus === 'pending' || (!hasExpired && (matchStatus === null || matchStatus === 'void'));
