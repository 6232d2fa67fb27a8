import type { Division } from '@/types/people';
import type { Ladder, LadderEntry, Leader, Period, Tally } from '@/types/ranking';
import type { RankingChanged } from '@/types/rankingEvents';

import { dayOf, instantAt, shiftDay } from './clubTime';
import { matchesStillNeeded } from './rating';
import { foldForSearch } from './search';

export const ACTIVE_DAYS = 90;
const LEADERS_SHOWN = 5;
const BELOW_ANY_RATING = 1_000_000;

const byText = (one: string, other: string) => (one === other ? 0 : one < other ? -1 : 1);

/** The places of items that come best first, where equals share one: 1, 2, 2, 4. */
function placesOf<Item>(ordered: readonly Item[], scoreOf: (item: Item) => number) {
  let last = { score: NaN, place: 0 };
  return ordered.map((item, index) => {
    if (scoreOf(item) !== last.score) last = { score: scoreOf(item), place: index + 1 };
    return { item, place: last.place };
  });
}

const isRanked = (entry: LadderEntry) => matchesStillNeeded(entry.ratedMatches) === 0;

/** An entry that keeps its rank stays the same object, so that its row is not drawn again. */
const withRank = (entry: LadderEntry, rank: number | null) =>
  entry.rank === rank ? entry : { ...entry, rank };

const withRanks = (ordered: readonly LadderEntry[]) =>
  placesOf(ordered, (entry) => entry.rating).map(({ item, place }) => withRank(item, place));

// Most names need no more than this, and folding thousands would take longer than ranking them.
const sortingName = (name: string) => (/^[\w ]*$/.test(name) ? name.toLowerCase() : foldForSearch(name));

/** Orders players by rating and gives equal ratings one rank. Those yet to play come last. */
export function rankPlayers(entries: readonly LadderEntry[]): Ladder {
  const ordered = entries
    .map((entry) => ({
      entry,
      merit: entry.ratedMatches > 0 ? entry.rating : entry.rating - BELOW_ANY_RATING,
      name: sortingName(entry.user.displayName),
    }))
    .sort(
      (one, other) =>
        other.merit - one.merit ||
        byText(one.name, other.name) ||
        byText(one.entry.user.id, other.entry.user.id),
    )
    .map(({ entry }) => entry);
  return {
    ranked: withRanks(ordered.filter(isRanked)),
    provisional: ordered.filter((entry) => !isRanked(entry)).map((entry) => withRank(entry, null)),
  };
}

/** The ladder of one division, or of those with a match rated since an instant. Ranks count within it. */
export function narrowed(
  ladder: Ladder,
  { division, since }: { division?: Division; since?: string },
): Ladder {
  if (!division && !since) return ladder;
  const belongs = (entry: LadderEntry) =>
    (!division || entry.division === division) && (!since || (entry.lastRatedAt ?? '') >= since);
  return {
    ranked: withRanks(ladder.ranked.filter(belongs)),
    provisional: ladder.provisional.filter(belongs),
  };
}

export const weekAgoAt = (now: Date, timeZone: string) =>
  instantAt(shiftDay(dayOf(now, timeZone), -7), '00:00', timeZone);

/** How many places each player has climbed in a week, among those who were ranked then. */
export function rankMoves({ ranked }: Ladder) {
  const ratingThen = (entry: LadderEntry) => entry.weekAgoRating ?? 0;
  const then = ranked
    .filter((entry) => entry.weekAgoRating !== null)
    .sort((one, other) => ratingThen(other) - ratingThen(one));
  return new Map(
    placesOf(then, ratingThen).map(({ item, place }) => [item.user.id, place - (item.rank ?? place)]),
  );
}

export function periodStart(period: Period, now: Date, timeZone: string) {
  const today = dayOf(now, timeZone);
  return instantAt(
    period === 'month' ? `${today.slice(0, 7)}-01` : `${today.slice(0, 4)}-01-01`,
    '00:00',
    timeZone,
  );
}

export interface PeriodTally extends Tally {
  userId: string;
  change: number;
}

/** Those on the ladder who won most, and who gained most, in a period. Among equals the fewer losses come first. */
export function leadersOf(ladder: Ladder, tallies: readonly PeriodTally[]) {
  const byUser = new Map(tallies.map((tally) => [tally.userId, tally]));
  const players = everyoneOn(ladder).flatMap(({ user }) => {
    const tally = byUser.get(user.id);
    return tally ? [{ user, wins: tally.wins, losses: tally.losses, change: tally.change }] : [];
  });
  function leadersBy(figure: 'wins' | 'change'): Leader[] {
    const best = players
      .filter((player) => player[figure] > 0)
      .sort((one, other) => other[figure] - one[figure] || one.losses - other.losses)
      .slice(0, LEADERS_SHOWN);
    return placesOf(best, (player) => player[figure]).map(({ item, place }) => ({ ...item, place }));
  }
  return { mostWins: leadersBy('wins'), mostClimbed: leadersBy('change') };
}

export const everyoneOn = (ladder: Ladder) => [...ladder.ranked, ...ladder.provisional];

/** The ladder after a live event. Figures of someone who is not on it are ignored. */
export function withChangedRows(ladder: Ladder, rows: NonNullable<RankingChanged['rows']>) {
  const changed = new Map(rows.map(({ userId, ...figures }) => [userId, figures]));
  return rankPlayers(
    everyoneOn(ladder).map((entry) =>
      changed.has(entry.user.id) ? { ...entry, ...changed.get(entry.user.id) } : entry,
    ),
  );
}

/** The share of matches won, from 0 to 1; null with no matches. */
export const successRate = ({ wins, losses }: Tally) => (wins + losses === 0 ? null : wins / (wins + losses));
