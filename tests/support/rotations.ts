import { setsOf } from './matches';

export const playersOf = (game) => [...game.teamA, ...game.teamB];

export const startRotation = (members, more = {}, starter = members[0]) =>
  starter.must('POST', '/rotations', { players: members.map(({ id }) => id), ...more });

export const sendScore = (actor, rotation, game, score, more = {}) =>
  actor.send('PUT', `/rotations/${rotation.id}/games/${game.id}`, { sets: setsOf(score), ...more });

/** Enters the next games as won by side A, each by another margin. */
export async function playGames(actor, rotation, count = rotation.gamesLeft) {
  let latest = rotation;
  for (const [index, game] of rotation.games
    .filter(({ sets }) => !sets)
    .slice(0, count)
    .entries()) {
    latest = await actor.must('PUT', `/rotations/${rotation.id}/games/${game.id}`, {
      sets: [{ a: 21, b: 19 - (index % 20) }],
    });
  }
  return latest;
}
