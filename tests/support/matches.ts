/** Sets from a score such as "21-15 19-21". */
export const setsOf = (score: string) =>
  score.split(' ').map((set) => ({ a: Number(set.split('-')[0]), b: Number(set.split('-')[1]) }));

/** The body of POST /matches for players listed by seat, side A first. */
export function resultOf(players, score = '21-15', more = {}) {
  const ids = players.map((player) => player.id);
  return {
    format: ids.length === 2 ? 'singles' : 'doubles',
    teamA: ids.slice(0, ids.length / 2),
    teamB: ids.slice(ids.length / 2),
    sets: setsOf(score),
    ...more,
  };
}

/** The first player records it. */
export const recordMatch = (players, score?, more = {}) =>
  players[0].must('POST', '/matches', resultOf(players, score, { allowDuplicate: true, ...more }));

/** The first player records it, and the last confirms. */
export async function playMatch(players, score?) {
  const { id } = await recordMatch(players, score);
  return players.at(-1).must('POST', `/matches/${id}/confirm`);
}

/** Each player's ladder row, in the order given, as the first one sees it. */
export async function ladderRows(players, viewer = players[0]) {
  const { ranked, provisional } = await viewer.must('GET', '/ranking');
  return players.map((player) => [...ranked, ...provisional].find((row) => row.user.id === player.id));
}

export const ratingsOf = async (players, viewer?) =>
  (await ladderRows(players, viewer)).map((row) => row?.rating);
