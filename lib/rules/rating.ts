import type { RatingWorking, Side } from '@/types/matches';

export const USUAL_STARTING_RATING = 1000;

/** A player is provisional, and moves faster, until they have this many rated matches. */
export const MATCHES_TO_RANK = 5;

export interface RatedPlayer {
  userId: string;
  rating: number;
  ratedMatches: number;
}

export const matchesStillNeeded = (ratedMatches: number) => Math.max(0, MATCHES_TO_RANK - ratedMatches);

export const kFactor = (ratedMatches: number) => (matchesStillNeeded(ratedMatches) > 0 ? 40 : 24);

/** Splits a list by seat, where side A comes first, into the two sides. */
export const sidesOf = <Seat>(seats: readonly Seat[]): Record<Side, Seat[]> => ({
  A: seats.slice(0, seats.length / 2),
  B: seats.slice(seats.length / 2),
});

export const sideOfSeat = (index: number, seats: number): Side => (index < seats / 2 ? 'A' : 'B');

export const otherSide = (side: Side): Side => (side === 'A' ? 'B' : 'A');

export const averageOf = (ratings: readonly number[]) =>
  ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length;

/** Side A's expected score, from 0 to 1, for players listed by seat. */
export function expectedForA(players: readonly Pick<RatedPlayer, 'rating'>[]) {
  const { A, B } = sidesOf(players.map((player) => player.rating));
  return 1 / (1 + 10 ** ((averageOf(B) - averageOf(A)) / 400));
}

/** Each player's change for a result, with its working. Players are listed by seat. */
export function rateMatch(players: readonly RatedPlayer[], winner: Side): RatingWorking[] {
  const expectedA = expectedForA(players);
  const surprise = winner === 'A' ? 1 - expectedA : expectedA;
  return players.map(({ userId, rating, ratedMatches }, index) => {
    const side = sideOfSeat(index, players.length);
    const k = kFactor(ratedMatches);
    // Rounding the size, then giving it a sign, treats a win and a loss alike.
    const size = Math.round(k * surprise);
    return {
      userId,
      ratingBefore: rating,
      expected: side === 'A' ? expectedA : 1 - expectedA,
      k,
      change: side === winner ? size : 0 - size,
    };
  });
}

/** Of the three ways to pair four players, the most even. The first keeps their seat, and a tie keeps the sides. */
export function fairestSplit<Player extends Pick<RatedPlayer, 'rating'>>(players: readonly Player[]) {
  const imbalance = (split: readonly Player[]) => {
    const { A, B } = sidesOf(split.map((player) => player.rating));
    return Math.abs(averageOf(A) - averageOf(B));
  };
  return [1, 2, 3]
    .map((partner) => {
      const withFirst = (index: number) => index === 0 || index === partner;
      return [...players.filter((_, i) => withFirst(i)), ...players.filter((_, i) => !withFirst(i))];
    })
    .reduce((best, split) => (imbalance(split) < imbalance(best) ? split : best));
}

/** What each player would gain by a win and drop by a loss, by user id. */
export function stakesOf(players: readonly RatedPlayer[]) {
  const ifBWins = rateMatch(players, 'B');
  return new Map(
    rateMatch(players, 'A').map(({ userId, change }, seat) => {
      const outcomes = [change, ifBWins[seat]?.change ?? 0];
      return [userId, { win: Math.max(...outcomes), loss: Math.min(...outcomes) }];
    }),
  );
}
