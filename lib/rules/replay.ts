import type { RatingWorking, Side } from '@/types/matches';

import { type RatedPlayer, rateMatch, sideOfSeat } from './rating';

const MATCHES_PER_PAUSE = 1000;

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

/** Players' figures, changed in place as matches are applied or taken back. */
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

  takeBack({ playerIds, winner, changes }: LedgerEntry) {
    playerIds.forEach((userId, seat) => {
      const state = this.of(userId);
      state.rating -= changes[seat] ?? 0;
      state.ratedMatches -= 1;
      state.wins -= Number(sideOfSeat(seat, playerIds.length) === winner);
    });
  }
}

/**
 * Rates the `later` matches again as if `voided` had never been, starting from today's figures.
 * Returns only the ledger rows and the players that come out differently.
 * It awaits `pause` now and then, so that a long ledger does not hold up other work.
 */
export async function replayWithout(
  voided: LedgerEntry,
  later: readonly LedgerEntry[],
  today: readonly RatingState[],
  pause: () => Promise<void>,
) {
  const table = new RatingTable(today);
  table.takeBack(voided);
  for (const entry of later) table.takeBack(entry);

  const rewritten = [];
  for (const [index, entry] of later.entries()) {
    if (index % MATCHES_PER_PAUSE === 0) await pause();
    const workings = table.apply(entry);
    const differs = workings.some(
      ({ ratingBefore, k }, seat) => ratingBefore !== entry.ratingsBefore[seat] || k !== entry.kFactors[seat],
    );
    if (differs) rewritten.push({ matchId: entry.matchId, ...ledgerColumns(workings) });
  }

  const moved = today
    .map((before) => ({ before, after: table.of(before.userId) }))
    .filter(({ before, after }) =>
      (['rating', 'ratedMatches', 'lastChange'] as const).some((figure) => before[figure] !== after[figure]),
    );
  return { rewritten, moved };
}
