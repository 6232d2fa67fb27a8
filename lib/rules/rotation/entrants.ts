/** A player while games are being drawn. */
export interface Entrant {
  id: string;
  rating: number;
  /** The games that count toward their fair share. */
  turns: number;
  /** The last round in which they play, or cannot be drawn. */
  lastRound: number;
  /** Their place in the list of entrants, which indexes the two lists below. */
  index: number;
  canPartner: boolean[];
  timesOpposed: number[];
}

export type Pair = readonly [Entrant, Entrant];

/** Meeting an opponent a second time weighs as much as this gap between the sides' total ratings. */
const RATING_GAP_PER_MEETING = 200;

function repeatCost(player: Entrant, opponent: Entrant) {
  const times = player.timesOpposed[opponent.index] ?? 0;
  return times * times;
}

export const meetingsWith = (player: Entrant, side: Pair) =>
  repeatCost(player, side[0]) + repeatCost(player, side[1]);

const strengthOf = (side: Pair) => side[0].rating + side[1].rating;

/** How much worse a game is than an even one between people who have not met. */
export const costOf = (pair: Pair, opponents: Pair) =>
  meetingsWith(pair[0], opponents) +
  meetingsWith(pair[1], opponents) +
  Math.abs(strengthOf(pair) - strengthOf(opponents)) / RATING_GAP_PER_MEETING;

/** Counts a meeting of two sides, or with -1 takes it back. */
export function oppose(side: readonly Entrant[], opponents: readonly Entrant[], times: 1 | -1) {
  for (const player of side) {
    for (const opponent of opponents) {
      const total = (player.timesOpposed[opponent.index] ?? 0) + times;
      player.timesOpposed[opponent.index] = opponent.timesOpposed[player.index] = total;
    }
  }
}

/** Puts two players on a side in a round, and returns the way to undo that. */
export function pairUp([one, other]: Pair, round: number) {
  const before = [one.lastRound, other.lastRound] as const;
  one.lastRound = other.lastRound = round;
  one.turns += 1;
  other.turns += 1;
  one.canPartner[other.index] = other.canPartner[one.index] = false;
  return () => {
    [one.lastRound, other.lastRound] = before;
    one.turns -= 1;
    other.turns -= 1;
    one.canPartner[other.index] = other.canPartner[one.index] = true;
  };
}

export const newPartnersOf = (player: Entrant) => player.canPartner.filter(Boolean).length;

export const fewestTurns = (players: readonly Entrant[]) =>
  players.reduce((fewest, player) => Math.min(fewest, player.turns), Infinity);

export function isLevel(players: readonly Entrant[]) {
  const fewest = fewestTurns(players);
  return players.every((player) => player.turns <= fewest + 1);
}
