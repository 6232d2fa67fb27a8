import type { RatingWorking, Side } from '@/types/matches';

import { kFactor, MATCHES_TO_RANK, type RatedPlayer, rateMatch, sideOfSeat } from './rating';

/** A confirmed match in the ledger. The arrays go by seat. */
export interface LedgerEntry {
  matchId: string;
  playerIds: string[];
  winner: Side;
  ratingsBefore: number[];
  kFactors: number[];
  changes: number[];
}

export interface RatingState extends RatedPlayer {
  wins: number;
  lastChange: number;
}

export const ledgerColumns = (workings: readonly RatingWorking[]) => ({
  expectedA: workings[0]?.expected ?? 0.5,
  ratingsBefore: workings.map((working) => working.ratingBefore),
  kFactors: workings.map((working) => working.k),
  changes: workings.map((working) => working.change),
});

/** Players' figures, changed in place as matches are applied. */
export class RatingTable {
  private readonly states: Map<string, RatingState>;

  constructor(states: readonly RatingState[]) {
    this.states = new Map(states.map((state) => [state.userId, { ...state }]));
  }

  of(userId: string) {
    const state = this.states.get(userId);
    if (!state) throw new Error(`Player ${userId} has no membership`);
    return state;
  }

  /** Rates a match from the figures as they stand, and moves them. */
  apply({ playerIds, winner }: Pick<LedgerEntry, 'playerIds' | 'winner'>) {
    const workings = rateMatch(
      playerIds.map((id) => this.of(id)),
      winner,
    );
    workings.forEach(({ userId, change }, seat) => {
      const state = this.of(userId);
      state.rating += change;
      state.ratedMatches += 1;
      state.wins += Number(sideOfSeat(seat, playerIds.length) === winner);
      state.lastChange = change;
    });
    return workings;
  }
}

/** How far the ledger has come without a voided match. It is plain data, so it can be stored between steps. */
export interface Replay {
  voided: LedgerEntry;
  /** For each player met so far: by how much their rating differs from the old ledger's, and their last change. */
  drifts: Record<string, { rating: number; lastChange: number }>;
  /** Rated matches so far, for the voided match's players. Nobody else's K can change. */
  played: Record<string, number>;
}

export const startReplay = (voided: LedgerEntry, played: Replay['played']): Replay => ({
  voided,
  played,
  drifts: Object.fromEntries(
    voided.playerIds.map((userId, seat) => [userId, { rating: -(voided.changes[seat] ?? 0), lastChange: 0 }]),
  ),
});

/** Rates the next matches again, moving `replay` on. Returns only the ledger rows that come out differently. */
export function continueReplay({ drifts, played }: Replay, entries: readonly LedgerEntry[]) {
  return entries.flatMap(({ matchId, playerIds, winner, ratingsBefore, kFactors, changes }) => {
    const players = playerIds.map((userId, seat) => ({
      userId,
      rating: (ratingsBefore[seat] ?? 0) + (drifts[userId]?.rating ?? 0),
      ratedMatches: played[userId] ?? (kFactors[seat] === kFactor(0) ? 0 : MATCHES_TO_RANK),
    }));
    const workings = rateMatch(players, winner);
    workings.forEach(({ userId, change }, seat) => {
      drifts[userId] = {
        rating: (drifts[userId]?.rating ?? 0) + change - (changes[seat] ?? 0),
        lastChange: change,
      };
      if (played[userId] !== undefined) played[userId] += 1;
    });
    const differs = workings.some(
      ({ ratingBefore, k }, seat) => ratingBefore !== ratingsBefore[seat] || k !== kFactors[seat],
    );
    return differs ? { matchId, ...ledgerColumns(workings) } : [];
  });
}

/** The players whose figures a finished replay moves, from what they are with the voided match. */
export function movedBy({ voided, drifts }: Replay, states: readonly RatingState[]) {
  return states.flatMap((before) => {
    const { rating = 0, lastChange = before.lastChange } = drifts[before.userId] ?? {};
    const after = { ...before, rating: before.rating + rating, lastChange };
    const seat = voided.playerIds.indexOf(before.userId);
    if (seat < 0) return rating === 0 && lastChange === before.lastChange ? [] : { before, after };
    after.ratedMatches -= 1;
    after.wins -= Number(sideOfSeat(seat, voided.playerIds.length) === voided.winner);
    return { before, after };
  });
}
