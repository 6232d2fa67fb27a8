import type { Problem } from '@/types/errors';
import type { MatchFormat, SetScore, Side } from '@/types/matches';

import { hasPassed } from './ranges';
import { sidesOf } from './rating';

export const MAX_SETS = 9;
const MAX_POINTS = 99;

const SIDE_SIZE: Record<MatchFormat, number> = { singles: 1, doubles: 2 };

export interface Lineup {
  teamA: readonly string[];
  teamB: readonly string[];
}

export const seatsOf = ({ teamA, teamB }: Lineup) => [...teamA, ...teamB];

export function lineupOf(playerIds: readonly string[]) {
  const { A, B } = sidesOf(playerIds);
  return { teamA: A, teamB: B };
}

export function sideOf({ teamA, teamB }: Lineup, userId: string): Side | null {
  if (teamA.includes(userId)) return 'A';
  return teamB.includes(userId) ? 'B' : null;
}

export const teamOf = (lineup: Lineup, side: Side) => (side === 'A' ? lineup.teamA : lineup.teamB);

/** What the club knows of a player; undefined for a stranger. */
type MemberLookup = (userId: string) => { name: string; active: boolean } | undefined;

export function lineupProblem(
  lineup: Lineup & { format: MatchFormat },
  lookUp: MemberLookup,
): Problem | null {
  const seated = new Set<string>();
  for (const side of ['A', 'B'] as const) {
    const team = teamOf(lineup, side);
    const field = `team${side}`;
    if (team.length !== SIDE_SIZE[lineup.format]) return { code: 'side_size', params: { field, side } };
    for (const [index, userId] of team.entries()) {
      const member = lookUp(userId);
      if (!member) return { code: 'player_unknown', params: { field, userId, side, position: index + 1 } };
      const params = { field, userId, name: member.name };
      if (!member.active) return { code: 'player_inactive', params };
      if (seated.has(userId)) return { code: 'player_twice', params };
      seated.add(userId);
    }
  }
  return null;
}

const isScore = (points: number) => Number.isInteger(points) && points >= 0 && points <= MAX_POINTS;

export function setProblem({ a, b }: SetScore, index: number): Problem | null {
  const params = { field: `sets.${index}`, set: index + 1 };
  if (!isScore(a) || !isScore(b)) return { code: 'set_out_of_range', params: { ...params, max: MAX_POINTS } };
  return a === b ? { code: 'set_tied', params: { ...params, points: a } } : null;
}

export const setsWon = (sets: readonly SetScore[]): Record<Side, number> => ({
  A: sets.filter(({ a, b }) => a > b).length,
  B: sets.filter(({ a, b }) => b > a).length,
});

/** The sets with one side's own points as `a`. */
export const setsSeenFrom = (side: Side, sets: readonly SetScore[]) =>
  sets.map(({ a, b }) => (side === 'A' ? { a, b } : { a: b, b: a }));

export const scoreText = (sets: readonly SetScore[]) => sets.map(({ a, b }) => `${a}–${b}`).join(', ');

export function scoreProblem(sets: readonly SetScore[]): Problem | null {
  if (sets.length < 1 || sets.length > MAX_SETS) {
    return { code: 'set_count', params: { field: 'sets', max: MAX_SETS } };
  }
  const won = setsWon(sets);
  return (
    sets.map(setProblem).find((problem) => problem !== null) ??
    (won.A === won.B ? { code: 'sets_level', params: { field: 'sets' } } : null)
  );
}

/** The winner of a score that has no problem. */
export function winnerOf(sets: readonly SetScore[]): Side {
  const won = setsWon(sets);
  return won.A > won.B ? 'A' : 'B';
}

/** A set is usually played to 21 or 15, and on from there until one side leads by two. */
export function isUsualSet({ a, b }: SetScore) {
  const [high, lead] = [Math.max(a, b), Math.abs(a - b)];
  return high === 21 || high === 15 ? lead >= 2 : high > 15 && lead === 2;
}

export const SET_LENGTHS = [21, 15] as const;
export type SetLength = (typeof SET_LENGTHS)[number];

/** A deciding set is short, and any other is as long as the one before. */
export function likelyLengthAfter(sets: readonly SetScore[]): SetLength {
  const last = sets.at(-1);
  const won = setsWon(sets);
  return last && (won.A === won.B || Math.max(last.a, last.b) < 21) ? 15 : 21;
}

/** The usual set in which the losers got these points. */
export function usualSet(winner: Side, length: SetLength, losing: number): SetScore {
  const winning = Math.max(length, losing + 2);
  return winner === 'A' ? { a: winning, b: losing } : { a: losing, b: winning };
}

export const playedAtProblem = (playedAt: string | undefined, now: Date): Problem | null =>
  playedAt && !hasPassed(playedAt, now) ? { code: 'played_in_future', params: { field: 'playedAt' } } : null;

export const isSameScore = (one?: readonly SetScore[] | null, other?: readonly SetScore[] | null) =>
  Boolean(one && other && scoreText(one) === scoreText(other));

export interface Result extends Lineup {
  sets: readonly SetScore[];
}

const fingerprint = ({ teamA, teamB, sets }: Result) =>
  JSON.stringify([[...teamA].sort(), [...teamB].sort(), scoreText(sets)]);

const mirrored = ({ teamA, teamB, sets }: Result): Result => ({
  teamA: teamB,
  teamB: teamA,
  sets: setsSeenFrom('B', sets),
});

/** Whether two results have the same sides and sets, whichever side was entered first. */
export const isSameResult = (one: Result, other: Result) =>
  [fingerprint(other), fingerprint(mirrored(other))].includes(fingerprint(one));
