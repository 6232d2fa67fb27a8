import type { RotationGame, RotationPlayer, Standing } from '@/types/rotations';

import { setsSeenFrom, sideOf, winnerOf } from '../matchResult';

type ScoredGame = Pick<RotationGame, 'teamA' | 'teamB' | 'sets' | 'matchStatus'>;
type Tally = Omit<Standing, 'place'>;

const gamesOf = ({ wins, losses }: Tally) => wins + losses;

/** Share of games won, then point difference per game, then points per game. With no game yet, a player is last. */
function meritsOf(tally: Tally) {
  const { wins, pointsFor, pointsAgainst } = tally;
  const games = gamesOf(tally);
  return games === 0 ? [-1, 0, 0] : [wins / games, (pointsFor - pointsAgainst) / games, pointsFor / games];
}

function byMerit(one: Tally, other: Tally) {
  const theirs = meritsOf(other);
  return meritsOf(one).reduce((order, merit, index) => order || (theirs[index] ?? 0) - merit, 0);
}

/** Everyone who is here or has played, best first. Equals share a place, and a void game counts for nothing. */
export function standingsOf(
  players: readonly Pick<RotationPlayer, 'id' | 'presence'>[],
  games: readonly ScoredGame[],
): Standing[] {
  const tallies = players.map(({ id, presence }) => {
    const tally = { playerId: id, wins: 0, losses: 0, pointsFor: 0, pointsAgainst: 0 };
    for (const game of games) {
      const side = sideOf(game, id);
      if (!side || !game.sets || game.matchStatus === 'void') continue;
      tally[winnerOf(game.sets) === side ? 'wins' : 'losses'] += 1;
      for (const { a: own, b: other } of setsSeenFrom(side, game.sets)) {
        tally.pointsFor += own;
        tally.pointsAgainst += other;
      }
    }
    return presence === 'in' || gamesOf(tally) > 0 ? [tally] : [];
  });
  const ordered = tallies.flat().sort(byMerit);
  return ordered.map((tally) => ({
    ...tally,
    place: 1 + ordered.findIndex((other) => byMerit(tally, other) === 0),
  }));
}
