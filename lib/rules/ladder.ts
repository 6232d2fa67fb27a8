import type { Ladder, LadderEntry, Tally } from '@/types/ranking';
import type { RankingChanged } from '@/types/rankingEvents';

import { matchesStillNeeded } from './rating';
import { foldForSearch } from './search';

const byText = (one: string, other: string) => Number(one > other) - Number(one < other);

/** Orders players by rating and gives equal ratings one rank. Those yet to play come last. */
export function rankPlayers(players: readonly Omit<LadderEntry, 'rank'>[]): Ladder {
  const ordered = players
    .map((player) => ({ player, name: foldForSearch(player.user.displayName) }))
    .sort(
      (one, other) =>
        Math.sign(other.player.ratedMatches) - Math.sign(one.player.ratedMatches) ||
        other.player.rating - one.player.rating ||
        byText(one.name, other.name) ||
        byText(one.player.user.id, other.player.user.id),
    );
  const ladder: Ladder = { ranked: [], provisional: [] };
  for (const { player } of ordered) {
    const above = ladder.ranked.at(-1);
    const rank = above?.rating === player.rating ? above.rank : ladder.ranked.length + 1;
    if (matchesStillNeeded(player.ratedMatches) > 0) ladder.provisional.push({ ...player, rank: null });
    else ladder.ranked.push({ ...player, rank });
  }
  return ladder;
}

export const everyoneOn = (ladder: Ladder) => [...ladder.ranked, ...ladder.provisional];

/**
 * The ladder after a live event. Figures of someone who is not on it are ignored.
 * An entry that stays as it was is the same object, so that its row is not drawn again.
 */
export function withChangedRows(ladder: Ladder, rows: NonNullable<RankingChanged['rows']>) {
  const changed = new Map(rows.map(({ userId, ...figures }) => [userId, figures]));
  const before = new Map(everyoneOn(ladder).map((entry) => [entry.user.id, entry]));
  const after = rankPlayers(everyoneOn(ladder).map((entry) => ({ ...entry, ...changed.get(entry.user.id) })));
  const reuse = (entry: LadderEntry) => {
    const old = before.get(entry.user.id);
    return old?.rank === entry.rank && !changed.has(entry.user.id) ? old : entry;
  };
  return { ranked: after.ranked.map(reuse), provisional: after.provisional.map(reuse) };
}

/** The share of matches won, from 0 to 1; null with no matches. */
export const successRate = ({ wins, losses }: Tally) => (wins + losses === 0 ? null : wins / (wins + losses));
