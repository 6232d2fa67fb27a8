import {
  costOf,
  type Entrant,
  fewestTurns,
  isLevel,
  meetingsWith,
  oppose,
  type Pair,
  pairUp,
} from './entrants';

export interface DrawnGame {
  round: number;
  sides: readonly [Pair, Pair];
  cost: number;
}

/** A round, and how many games it has room for. */
export interface Room {
  round: number;
  games: number;
  /** It may take players who are a game ahead, though enough are behind to fill it. */
  isLenient?: boolean;
}

export interface Search {
  entrants: readonly Entrant[];
  first: Room;
  roomAfter: (round: number) => Room;
  /** How many games would use up the new partners. */
  wanted: number;
  /** How many pairs it may try. */
  steps: number;
  random: () => number;
}

/** After this many steps that add no game, the cause lies further back than trying each pair in turn would reach. */
const PATIENCE = 40;
/** What a turn, and a round of rest, weigh against the cost of a game. */
const TURN_WEIGHT = 10_000;
const REST_WEIGHT = 8;

function lightest(players: readonly Entrant[], weigh: (player: Entrant) => number) {
  let found: Entrant | undefined;
  let least = Infinity;
  for (const player of players) {
    const weight = weigh(player);
    if (weight >= least) continue;
    found = player;
    least = weight;
  }
  return found;
}

/** Whether just one of `others` can still partner a player, who had then better be drawn at once. */
function hasOneChoice(player: Entrant, others: readonly Entrant[]) {
  let choices = 0;
  return others.every((other) => !player.canPartner[other.index] || ++choices < 2) && choices === 1;
}

/** Who may take the next of a round's seats: those with the fewest turns, and others only if they leave one over. */
function eligibleFor({ isLenient }: Room, seats: number, free: readonly Entrant[]) {
  const fewest = fewestTurns(free);
  const behind = free.filter((player) => player.turns === fewest);
  return behind.length >= seats && !isLenient ? behind : free.filter((player) => player.turns <= fewest + 1);
}

/** The pairs that may come next, best first. They all hold the player who is most due. */
function* nextPairs({ entrants, random }: Search, room: Room, seats: number, opponents?: Pair) {
  const free = entrants.filter((player) => player.lastRound < room.round);
  const eligible = eligibleFor(room, seats, free);
  const first = lightest(
    eligible,
    (player) =>
      (player.turns - (hasOneChoice(player, eligible) ? 2 : 0)) * TURN_WEIGHT +
      player.lastRound * REST_WEIGHT +
      (opponents ? meetingsWith(player, opponents) : 0) +
      random(),
  );
  if (!first) return;

  const others = free.filter((player) => player !== first);
  const partners = eligibleFor(room, seats - 1, others).filter((partner) => first.canPartner[partner.index]);
  const weigh = (partner: Entrant) =>
    partner.turns * TURN_WEIGHT +
    partner.lastRound +
    (opponents ? costOf([first, partner], opponents) : 0) +
    random();
  for (let partner; (partner = lightest(partners, weigh)); partners.splice(partners.indexOf(partner), 1)) {
    yield [first, partner] as const;
  }
}

/**
 * Draws pair after pair, and backs out of dead ends, until the new partners or the steps run out.
 * Returns the longest run of games that it met, among those that end with everyone within a game.
 * The entrants are left as they were.
 */
export function searchGames(search: Search) {
  const games: DrawnGame[] = [];
  let longest: DrawnGame[] = [];
  let steps = 0;
  let progress = { games: 0, steps: 0 };
  let retreatTo = Infinity;

  function shouldBackOut() {
    if (games.length < progress.games && steps > progress.steps + PATIENCE) {
      retreatTo = Math.max(0, games.length - (search.random() ** 2 * search.entrants.length) / 2);
      progress = { games: 0, steps };
    }
    if (games.length <= retreatTo) retreatTo = Infinity;
    return games.length > retreatTo || steps >= search.steps || longest.length === search.wanted;
  }

  function tryPairs(room: Room, opponents: Pair | undefined, goOn: (pair: Pair) => void) {
    for (const pair of nextPairs(search, room, room.games * 4 - (opponents ? 2 : 0), opponents)) {
      if (shouldBackOut()) return;
      steps += 1;
      const undo = pairUp(pair, room.round);
      goOn(pair);
      undo();
    }
  }

  function fill(room: Room) {
    tryPairs(room, undefined, (pair) =>
      tryPairs(room, pair, (opponents) => {
        games.push({ round: room.round, sides: [pair, opponents], cost: costOf(pair, opponents) });
        oppose(pair, opponents, 1);
        if (games.length > progress.games) progress = { games: games.length, steps };
        if (games.length > longest.length && isLevel(search.entrants)) longest = [...games];
        fill(room.games === 1 ? search.roomAfter(room.round) : { ...room, games: room.games - 1 });
        oppose(pair, opponents, -1);
        games.pop();
      }),
    );
  }

  fill(search.first);
  return { games: longest, steps };
}
