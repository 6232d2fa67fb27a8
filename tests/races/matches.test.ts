import { expect, test } from 'vitest';

import { ladderRows, playMatch, ratingsOf, recordMatch, resultOf } from '../support/matches';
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
