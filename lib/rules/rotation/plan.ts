import { averageOf, sidesOf } from '../rating';
import { repeatableRandom } from '../repeatableRandom';
import { type Entrant, newPartnersOf, oppose, pairUp } from './entrants';
import { type DrawnGame, type Room, type Search, searchGames } from './search';
import { whistGames } from './whist';

interface PlannedGame {
  pass: number;
  round: number;
  /** Counted from 1. */
  court: number;
  /** By seat, side A first. */
  playerIds: string[];
}

interface Situation {
  /** Those who are here now. */
  players: readonly { id: string; rating: number }[];
  courts: number;
  pass: number;
  /** The games that stay: those played, and those on court. */
  kept: readonly PlannedGame[];
  /** The round on court, whose free courts are filled first, and who sits it out by choice. */
  underWay?: { round: number; skipping: readonly string[] };
}

/** How many pairs are tried in all to find a better plan. */
const STEPS = 1200;
/** A new pass can use every pair, so its first search is given what that takes. */
const STEPS_FOR_A_WHOLE_PASS = 8000;
const SEATINGS_TRIED = 40;
const SEED = 2119;

function entrantsOf({ players, pass, kept, underWay }: Situation) {
  const entrants = players.map(({ id, rating }, index): Entrant => ({
    id,
    rating,
    index,
    turns: 0,
    lastRound: 0,
    canPartner: players.map((other) => other.id !== id),
    timesOpposed: players.map(() => 0),
  }));

  const byId = new Map(entrants.map((entrant) => [entrant.id, entrant]));
  const present = (ids: string[]) => ids.flatMap((id) => byId.get(id) ?? []);
  function count(game: PlannedGame) {
    const { A, B } = sidesOf(game.playerIds);
    const sides = [present(A), present(B)] as const;
    for (const side of sides) {
      for (const player of side) {
        player.turns += 1;
        player.lastRound = Math.max(player.lastRound, game.round);
        if (game.pass === pass) for (const partner of side) player.canPartner[partner.index] = false;
      }
    }
    if (game.pass === pass) oppose(...sides, 1);
  }

  // Whoever came late plays next, but does not make up the rounds that they missed.
  // Whoever loses their game in the round under way does.
  const isOver = ({ round }: PlannedGame) => round < (underWay?.round ?? Infinity);
  kept.filter(isOver).forEach(count);
  const mostTurns = Math.max(...entrants.map((entrant) => entrant.turns));
  for (const entrant of entrants) entrant.turns = Math.max(entrant.turns, mostTurns - 1);
  kept.filter((game) => !isOver(game)).forEach(count);
  return entrants;
}

const totalCost = (games: readonly DrawnGame[]) => games.reduce((sum, game) => sum + game.cost, 0);

/** Of several searches, the one with most games, and then the most varied and even ones. */
function bestGames(search: Omit<Search, 'steps' | 'wanted'>, firstSteps: number) {
  const newPairs = search.entrants.reduce((sum, entrant) => sum + newPartnersOf(entrant), 0) / 2;
  const wanted = Math.floor(newPairs / 2);
  let { games: best, steps: spent } = searchGames({ ...search, wanted, steps: firstSteps });
  while (spent > 0 && spent + newPairs < STEPS) {
    const { games, steps } = searchGames({ ...search, wanted, steps: STEPS - spent });
    if ((games.length - best.length || totalCost(best) - totalCost(games)) > 0) best = games;
    spent += steps + 1;
  }
  return best;
}

const freeCourts = (courts: number, round: number, games: readonly PlannedGame[]) =>
  Array.from({ length: courts }, (_, index) => index + 1).filter(
    (court) => !games.some((game) => game.round === round && game.court === court),
  );

const gamesPerRound = ({ players, courts }: Situation) => Math.min(courts, Math.floor(players.length / 4));

const lastKeptRound = ({ kept }: Situation) => Math.max(0, ...kept.map((game) => game.round));

const isNewPass = (entrants: readonly Entrant[]) =>
  entrants.every((entrant) => newPartnersOf(entrant) === entrants.length - 1);

function searchedPlan(situation: Situation, entrants: readonly Entrant[], random: () => number) {
  const { courts, pass, kept, underWay } = situation;
  const planned: PlannedGame[] = [];
  const keptUntil = lastKeptRound(situation);
  const roomAfter = (round: number) => ({
    round: Math.max(round, keptUntil) + 1,
    games: gamesPerRound(situation),
  });
  const nextRoom = () => roomAfter(planned.at(-1)?.round ?? underWay?.round ?? 0);

  function drawFrom(first: Room) {
    if (first.games === 0) return false;
    const drawn = bestGames(
      { entrants, first, roomAfter, random },
      isNewPass(entrants) ? STEPS_FOR_A_WHOLE_PASS : STEPS,
    );
    for (const { round, sides } of drawn) {
      const [court = 1] = freeCourts(courts, round, [...kept, ...planned.slice(-courts)]);
      planned.push({ pass, round, court, playerIds: sides.flat().map((player) => player.id) });
      sides.forEach((side) => pairUp(side, round));
      oppose(...sides, 1);
    }
    return drawn.length > 0;
  }

  function roomIn({ round, skipping }: NonNullable<Situation['underWay']>) {
    for (const entrant of entrants) {
      if (skipping.includes(entrant.id)) entrant.lastRound = Math.max(entrant.lastRound, round);
    }
    const free = entrants.filter((entrant) => entrant.lastRound < round);
    return { round, games: Math.min(freeCourts(courts, round, kept).length, Math.floor(free.length / 4)) };
  }

  if (!underWay || !drawFrom(roomIn(underWay))) drawFrom(nextRoom());

  // After comings and goings, those who are a game behind may all have partnered each other already.
  // They then catch up over two rounds. Where not even that can be, the game is written off rather than the evening ended.
  while (entrants.every((entrant) => newPartnersOf(entrant) > 1)) {
    if (drawFrom({ ...nextRoom(), isLenient: true })) continue;
    for (const entrant of entrants) entrant.turns = 0;
    if (!drawFrom(nextRoom())) break;
  }
  return planned;
}

function ratingGapOf(game: readonly Entrant[]) {
  const { A, B } = sidesOf(game.map((player) => player.rating));
  return Math.abs(averageOf(A) - averageOf(B));
}

/** Any way to seat the players in a perfect plan is as fair as the next, so the most even of several is taken. */
function seatedPlan(
  situation: Situation,
  entrants: readonly Entrant[],
  seats: number[][],
  random: () => number,
) {
  const seatings = Array.from({ length: SEATINGS_TRIED }, () => {
    const drawn = entrants
      .map((entrant) => ({ entrant, lot: random() }))
      .sort((one, other) => one.lot - other.lot);
    const games = seats.map((game) => game.flatMap((seat) => drawn[seat]?.entrant ?? []));
    return { games, gap: games.reduce((sum, game) => sum + ratingGapOf(game), 0) };
  });
  const perRound = gamesPerRound(situation);
  return seatings
    .reduce((best, seating) => (seating.gap < best.gap ? seating : best))
    .games.map((game, index) => ({
      pass: situation.pass,
      round: lastKeptRound(situation) + 1 + Math.floor(index / perRound),
      court: 1 + (index % perRound),
      playerIds: game.map((player) => player.id),
    }));
}

/**
 * The games still to play. No partner repeats within a pass, and whoever has played least plays next,
 * so it is fair to stop after any round. Among such plans it prefers new opponents, then even sides.
 */
export function planGames(situation: Situation): PlannedGame[] {
  const entrants = entrantsOf(situation);
  const random = repeatableRandom(SEED + situation.pass);
  const startsLevel = new Set(entrants.map((entrant) => entrant.turns)).size === 1 && !situation.underWay;
  const perfect = startsLevel && isNewPass(entrants) && whistGames(entrants.length, gamesPerRound(situation));
  return perfect
    ? seatedPlan(situation, entrants, perfect, random)
    : searchedPlan(situation, entrants, random);
}
