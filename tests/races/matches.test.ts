import { expect, test } from 'vitest';

import { ladderRows, playMatch, ratingsOf, recordMatch, resultOf } from '../support/matches';
import { playersOf, playGames, sendScore, startRotation } from '../support/rotations';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const NAMES = ['Ana', 'Bo', 'Cy', 'Di'];
const ROUNDS = 6;

const ask = (actor, request, match) =>
  actor.send('POST', `/matches/${match.id}/${request}`, { reason: 'Race' });

/** Each of a player's changes starts from the rating that the one before it left. */
async function expectUnbrokenLedger(player, length) {
  const changes = await server.db
    .selectFrom('ratingChanges')
    .select(['ratingBefore', 'change'])
    .where('userId', '=', player.id)
    .orderBy('seq')
    .execute();
  const after = changes.map(({ ratingBefore, change }) => ratingBefore + change);
  expect(changes.map(({ ratingBefore }) => ratingBefore)).toEqual([1000, ...after.slice(0, -1)]);
  expect(await ladderRows([player])).toMatchObject([{ rating: after.at(-1), ratedMatches: length }]);
}

test('both opponents, a read and two sweeps confirm at once: ratings move once', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { members } = await server.foundClub(NAMES);
    const match = await recordMatch(members);
    server.clock.advance({ hours: 48, ms: -(round % 2) });
    const [third, fourth] = await Promise.all([
      ask(members[2], 'confirm', match),
      ask(members[3], 'confirm', match),
      ratingsOf(members),
      server.sweep(),
      server.sweep(),
    ]);
    expect([third.status, fourth.status]).toEqual([200, 200]);
    expect(await ratingsOf(members)).toEqual([1020, 1020, 980, 980]);
    expect((await members[0].inbox()).filter(({ type }) => type === 'match.confirmed')).toHaveLength(1);
  }
});

test('matches that share a player are confirmed at once, during a void: no change is lost', async () => {
  const { admin, members } = await server.foundClub(
    Array.from({ length: 9 }, (_, index) => `Player ${index}`),
  );
  const [shared, ...rivals] = members;
  const old = await playMatch([shared, rivals[0]]);
  const matches = await Promise.all(rivals.map((rival) => recordMatch([shared, rival])));
  await Promise.all([
    ...rivals.map((rival, index) => ask(rival, 'confirm', matches[index])),
    ask(admin, 'void', old),
  ]);
  await expectUnbrokenLedger(shared, rivals.length);
});

test('a confirmation, a dispute and a withdrawal race: one wins', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { members } = await server.foundClub(NAMES);
    const match = await recordMatch(members);
    const replies = await Promise.all([
      ask(members[2], 'confirm', match),
      ask(members[3], 'dispute', match),
      ask(members[0], 'void', match),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect((await ratingsOf(members))[0]).toBe(replies[0].status === 200 ? 1020 : 1000);
  }
});

test('all four players record the same result at once: it is saved once', async () => {
  const { members } = await server.foundClub(NAMES);
  const replies = await Promise.all(
    members.map((member) => member.send('POST', '/matches', resultOf(members))),
  );
  expect(replies.map(({ code }) => code).filter(Boolean)).toEqual(Array(3).fill('possible_duplicate'));
});

test('four enter one game at once: it is one result, and a different score stays on show', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { members } = await server.foundClub(NAMES);
    const rotation = await startRotation(members);
    const scoreOf = (index) => (round % 2 === 1 && index === 0 ? '21-17' : '21-15');
    const replies = await Promise.all(
      members.map((member, index) => sendScore(member, rotation, rotation.games[0], scoreOf(index))),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);

    const [game] = (await members[0].must('GET', `/rotations/${rotation.id}`)).games;
    expect((await members[0].must('GET', '/matches?status=pending')).items).toMatchObject([
      { id: game.matchId, sets: game.sets },
    ]);
    const shown = [game.sets, game.otherScore?.sets].flatMap((sets) => sets?.[0].b ?? []);
    expect(shown.sort()).toEqual(round % 2 === 1 ? [15, 17] : [15]);
  }
});

test('everyone confirms an evening while a score is corrected: each game is rated once, as it stands', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { members } = await server.foundClub(NAMES);
    const rotation = await playGames(members[0], await startRotation(members));
    const confirm = (member, { games }) =>
      member.must('POST', `/rotations/${rotation.id}/confirm`, {
        matchIds: games.map(({ matchId }) => matchId),
      });
    const [correction] = await Promise.all([
      sendScore(members[0], rotation, rotation.games[0], '3-21'),
      ...members.map((member) => confirm(member, rotation)),
    ]);

    const after = await members[0].must('GET', `/rotations/${rotation.id}`);
    const first = correction.status === 200 ? 'pending' : 'confirmed';
    expect(after.games.map(({ matchStatus }) => matchStatus)).toEqual([first, 'confirmed', 'confirmed']);
    await Promise.all(members.map((member) => confirm(member, after)));
    await expectUnbrokenLedger(members[0], 3);
  }
});

test('two arrivals and a departure at once all count, and two taps on Play on add one pass', async () => {
  const { members } = await server.foundClub([...NAMES, 'Eve', 'Flo']);
  const [ana, bo, cy, di, eve, flo] = members;
  const rotation = await startRotation([ana, bo, cy, di]);
  const path = `/rotations/${rotation.id}`;
  await Promise.all([
    ana.must('PATCH', path, { arriving: [eve.id] }),
    bo.must('PATCH', path, { arriving: [flo.id] }),
    cy.must('PATCH', path, { leaving: [cy.id] }),
  ]);
  const planned = await ana.must('GET', path);
  expect(new Set(planned.games.flatMap(playersOf))).toEqual(
    new Set([ana, bo, di, eve, flo].map(({ id }) => id)),
  );

  await playGames(ana, planned);
  const replies = await Promise.all([ana, bo].map((member) => member.must('POST', `${path}/play-on`)));
  expect(replies.map(({ gamesLeft }) => gamesLeft)).toEqual([5, 5]);
});
