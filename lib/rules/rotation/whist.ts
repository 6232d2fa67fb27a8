/**
 * First rounds of plans in which everyone partners everyone once and opposes everyone twice, by number of players.
 * Each game is four seats, side A first. With an odd number, seat 0 rests.
 */
const FIRST_ROUNDS: Partial<Record<number, string>> = {
  8: '7 0 4 5, 1 3 2 6',
  9: '1 2 3 6, 4 8 5 7',
  12: '11 0 4 5, 1 10 2 8, 3 7 6 9',
  13: '1 12 8 5, 2 11 3 10, 4 9 6 7',
  16: '15 0 1 2, 3 6 9 11, 4 13 8 12, 5 10 7 14',
};

/** Who takes a seat's place some rounds later. With an even number of players, the last stays put. */
function movedOn(seat: number, rounds: number, players: number) {
  // Nine has no plan that simply counts on, so it adds digit by digit in base 3.
  if (players === 9) return ((seat + rounds) % 3) + ((Math.floor(seat / 3) + Math.floor(rounds / 3)) % 3) * 3;
  if (players % 2 === 1) return (seat + rounds) % players;
  return seat === players - 1 ? seat : (seat + rounds) % (players - 1);
}

/** The games of such a plan in order, as seats. Undefined if there is none that is fair at this many games a round. */
export function whistGames(players: number, gamesPerRound: number) {
  const first = FIRST_ROUNDS[players]?.split(', ').map((game) => game.split(' ').map(Number));
  const isEven = players % 2 === 0;
  if (!first || (isEven ? first.length % gamesPerRound !== 0 : first.length !== gamesPerRound))
    return undefined;
  return Array.from({ length: isEven ? players - 1 : players }).flatMap((_, rounds) =>
    first.map((game) => game.map((seat) => movedOn(seat, rounds, players))),
  );
}
