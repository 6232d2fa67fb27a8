import type { RatingPoint, Tally } from '@/types/ranking';

import { sideOfSeat, sidesOf } from './rating';

const CHART_POINTS = 60;
const BEST_PARTNERS = 3;
const MATCHES_OF_FORM = 5;

/** One of a player's ledger rows. Lists of them are in order of confirmation. */
export interface RatedResult {
  appliedAt: string;
  won: boolean;
  ratingBefore: number;
  change: number;
  /** The player's place in `playerIds`, counted from 1. */
  seat: number;
  playerIds: string[];
}

export const changeSince = (results: readonly RatedResult[], since: string) =>
  results.reduce((sum, { appliedAt, change }) => (appliedAt >= since ? sum + change : sum), 0);

export const recentForm = (results: readonly RatedResult[]) =>
  results.slice(-MATCHES_OF_FORM).map(({ won }) => won);

/** Wins in a row up to the last match, or minus the losses in a row. */
export function streakOf(results: readonly RatedResult[]) {
  const wins = results.map((result) => result.won);
  const isWinning = wins.at(-1) ?? true;
  const length = wins.length - 1 - wins.lastIndexOf(!isWinning);
  return isWinning ? length : -length;
}

/** The rating before the first match, then after each one. */
export function ratingHistory(results: readonly RatedResult[]): RatingPoint[] {
  const [first] = results;
  if (!first) return [];
  return [
    { at: first.appliedAt, rating: first.ratingBefore },
    ...results.map(({ appliedAt, ratingBefore, change }) => ({
      at: appliedAt,
      rating: ratingBefore + change,
    })),
  ];
}

/** Evenly spaced points that a phone can draw, always with the first, last, highest and lowest. */
export function thinned(points: readonly RatingPoint[]) {
  const ratings = points.map((point) => point.rating);
  const landmarks = [
    points.length - 1,
    ratings.indexOf(Math.max(...ratings)),
    ratings.indexOf(Math.min(...ratings)),
  ];
  const step = Math.ceil(points.length / CHART_POINTS);
  return points.filter((_, index) => index % step === 0 || landmarks.includes(index));
}

const teammatesIn = ({ seat, playerIds }: RatedResult) =>
  sidesOf(playerIds)[sideOfSeat(seat - 1, playerIds.length)].filter((id) => id !== playerIds[seat - 1]);

function tallyOf(results: readonly RatedResult[]): Tally {
  const wins = results.filter((result) => result.won).length;
  return { wins, losses: results.length - wins };
}

/** The partners with whom the player is furthest ahead, among those with a win together. */
export function bestPartners(results: readonly RatedResult[]) {
  const tallies = new Map<string, Tally>();
  for (const result of results) {
    for (const userId of teammatesIn(result)) {
      const tally = tallies.get(userId) ?? { wins: 0, losses: 0 };
      tally[result.won ? 'wins' : 'losses'] += 1;
      tallies.set(userId, tally);
    }
  }
  return [...tallies]
    .map(([userId, tally]) => ({ userId, ...tally }))
    .filter(({ wins }) => wins > 0)
    .sort((one, other) => other.wins - other.losses - (one.wins - one.losses) || other.wins - one.wins)
    .slice(0, BEST_PARTNERS);
}

/** The viewer's wins and losses against, and together with, the player whose results these are. */
export function headToHead(results: readonly RatedResult[], viewerId: string) {
  const shared = results.filter((result) => result.playerIds.includes(viewerId));
  const isTogether = (result: RatedResult) => teammatesIn(result).includes(viewerId);
  const theirs = tallyOf(shared.filter((result) => !isTogether(result)));
  return {
    against: { wins: theirs.losses, losses: theirs.wins },
    together: tallyOf(shared.filter(isTogether)),
  };
}
