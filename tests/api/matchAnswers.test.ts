import { describe, expect, test } from 'vitest';

import { ladderRows, playMatch, ratingsOf, recordMatch, resultOf } from '../support/matches';
import { startServer } from '../support/server';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const ask = (actor, request, match, reason?) =>
  actor.send('POST', `/matches/${match.id}/${request}`, { reason });
const typesIn = async (actor) =>
  (await actor.inbox()).map(({ type }) => type).filter((type) => type.startsWith('match.'));

test('acceptance 6: a confirmed win moves two newcomers by 20, live', async () => {
  const { club, admin, members } = await server.foundClub(['Ana', 'Bo']);
  const [ana, bo] = members;
  const onlooker = await admin.listen(club.id);
  const { id } = await recordMatch(members);
  expect(await ratingsOf(members)).toEqual([1000, 1000]);

  const match = await bo.must('POST', `/matches/${id}/confirm`);
  expect(match).toMatchObject({ status: 'confirmed', ratingDeltas: { [ana.id]: 20, [bo.id]: -20 } });
  expect(match.workings[1]).toEqual({ userId: bo.id, ratingBefore: 1000, expected: 0.5, k: 40, change: -20 });
  const figures = [
    { rating: 1020, ratedMatches: 1, wins: 1, losses: 0, lastChange: 20 },
    { rating: 980, ratedMatches: 1, wins: 0, losses: 1, lastChange: -20 },
  ];
  expect(await ladderRows(members)).toMatchObject(figures);
  const { rows } = await onlooker.next('ranking.changed');
  expect(members.map((member) => rows.find((row) => row.userId === member.id))).toMatchObject(figures);
  expect(await typesIn(ana)).toEqual(['match.confirmed']);
  onlooker.close();
});

test('only an opponent answers, and the first answer wins', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di', 'Eve']);
  const [ana, bo, cy, di, eve] = members;
  const match = await recordMatch([ana, bo, cy, di]);
  for (const request of ['confirm', 'dispute']) {
    for (const actor of [ana, bo, admin])
      expect((await ask(actor, request, match)).code).toBe('opponent_only');
    expect((await ask(eve, request, match)).status).toBe(403);
  }

  await ask(cy, 'confirm', match);
  expect((await ask(di, 'dispute', match)).code).toBe('match_already_confirmed');
  expect((await ask(di, 'confirm', match)).body.status).toBe('confirmed');
  expect(await ratingsOf(members)).toEqual([1020, 1020, 980, 980, 1000]);

  const second = await recordMatch([ana, bo, cy, di]);
  await ask(cy, 'dispute', second);
  expect((await ask(di, 'confirm', second)).code).toBe('match_under_dispute');
  expect((await di.must('GET', '/matches/to-confirm')).items).toEqual([]);
});

test('only the recorder withdraws, and only while it is pending', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const [ana, bo] = members;
  const match = await recordMatch(members);
  expect((await ask(bo, 'void', match)).code).toBe('recorder_only');
  expect((await ask(ana, 'void', match)).body).toMatchObject({ status: 'void', workings: [] });
  expect((await ask(bo, 'confirm', match)).code).toBe('match_already_void');

  server.clock.advance({ hours: 49 });
  await server.sweep();
  expect(await ratingsOf(members)).toEqual([1000, 1000]);
  expect((await ask(ana, 'void', await playMatch(members), 'Oops')).code).toBe('match_already_confirmed');
});

describe('48 hours', () => {
  const storedStatus = async ({ id }) =>
    (await server.db.selectFrom('matches').select('status').where('id', '=', id).executeTakeFirst()).status;

  test('acceptance 7: without an answer the match is confirmed, by a server started later', async () => {
    const { members } = await server.foundClub(['Ana', 'Bo']);
    const match = await recordMatch(members, '21-15', { playedAt: '2027-02-01T10:00:00Z' });
    server.clock.advance({ hours: 48, ms: -1 });
    await server.sweep();
    expect(await storedStatus(match)).toBe('pending');

    const restarted = await startServer({ database: server.services.database, now: match.confirmsAt });
    await restarted.sweep();
    await restarted.sweep();
    await restarted.close();
    expect(await storedStatus(match)).toBe('confirmed');
    expect(await ratingsOf(members)).toEqual([1020, 980]);
    expect(await typesIn(members[1])).toEqual(['match.confirmed', 'match.reminder', 'match.toConfirm']);
  });

  test('before any sweep, a late dispute is refused and every read shows the match as confirmed', async () => {
    const { members } = await server.foundClub(['Ana', 'Bo']);
    const match = await recordMatch(members);
    expect(await ratingsOf(members)).toEqual([1000, 1000]);
    server.clock.advance({ hours: 48 });
    expect((await ask(members[1], 'dispute', match)).code).toBe('match_already_confirmed');
    expect((await ask(members[0], 'void', match)).code).toBe('match_already_confirmed');
    expect(await ratingsOf(members)).toEqual([1020, 980]);
    expect((await members[0].must('GET', `/matches/${match.id}`)).steps).toEqual([
      { move: 'confirm', actor: null, reason: null, createdAt: match.confirmsAt },
    ]);
  });

  test('overdue matches are rated first, oldest first', async () => {
    const { members } = await server.foundClub(['Ana', 'Bo']);
    const matches = [];
    for (const score of ['21-10', '21-11', '12-21']) {
      matches.push(await recordMatch(members, score));
      server.clock.advance({ hours: 1 });
    }
    server.clock.advance({ hours: 46, minutes: 30 });
    await ask(members[1], 'confirm', matches[2]);
    const { items } = await members[0].must('GET', '/matches');
    expect(items.map((match) => match.workings[0].ratingBefore)).toEqual([1038, 1020, 1000]);
  });

  test('a long backlog settles in one go, with an event that asks for a fresh ladder', async () => {
    const names = Array.from({ length: 26 }, (_, index) => `Player ${index}`);
    const { club, admin, members } = await server.foundClub(names);
    for (let seat = 0; seat < members.length; seat += 2) await recordMatch(members.slice(seat, seat + 2));
    const onlooker = await admin.listen(club.id);
    server.clock.advance({ days: 3 });
    await server.sweep();
    expect(await onlooker.next('ranking.changed')).toEqual({ type: 'ranking.changed' });
    expect(await ratingsOf(members)).toEqual(members.map((_, seat) => (seat % 2 ? 980 : 1020)));
    onlooker.close();
  });
});

describe('a dispute', () => {
  test('stops the clock, and waits for an admin', async () => {
    const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy']);
    const [ana, bo, cy] = members;
    const match = await recordMatch([ana, bo]);
    await ask(bo, 'dispute', match, '  I won  ');
    server.clock.advance({ days: 5 });
    await server.sweep();

    const queue = (await admin.must('GET', '/matches?status=disputed')).items;
    expect(queue).toMatchObject([{ id: match.id, moves: ['uphold', 'void'], steps: [{ reason: 'I won' }] }]);
    expect((await cy.must('GET', `/matches/${match.id}`)).steps).toMatchObject([{ reason: null }]);
    expect([await typesIn(admin), await typesIn(ana)]).toEqual([['match.toRule'], ['match.disputed']]);
    expect((await ask(ana, 'void', match)).code).toBe('match_under_dispute');

    expect((await ask(admin, 'confirm', match, 'Saw it')).body.status).toBe('confirmed');
    expect(await ratingsOf([ana, bo])).toEqual([1020, 980]);
    const [entry] = (await admin.must('GET', '/audit')).items;
    expect(entry).toMatchObject({
      action: 'match.confirmed',
      params: { matchId: match.id },
      reason: 'Saw it',
    });
  });

  test('is not ruled on by an admin who played, unless every admin did', async () => {
    const { admin, members } = await server.foundClub(['Ana', 'Bo']);
    const [ana, bo] = members;
    const [first, second] = [await recordMatch([admin, ana]), await recordMatch([admin, ana])];
    for (const match of [first, second]) await ask(ana, 'dispute', match);
    expect((await ask(admin, 'void', first)).body.status).toBe('void');

    await admin.must('PATCH', `/members/${bo.id}`, { role: 'admin' });
    expect((await ask(admin, 'confirm', second)).code).toBe('own_match_ruling');
    expect((await ask(bo, 'confirm', second)).body.status).toBe('confirmed');
    expect((await ask(admin, 'void', second, 'Mine')).code).toBe('own_match_ruling');
  });
});

describe('a player who goes', () => {
  test('still takes the loss, stays off the ladder, and has the rating back on rejoining', async () => {
    const { club, admin, members } = await server.foundClub(['Ana', 'Bo']);
    const [ana, bo] = members;
    await recordMatch(members);
    await bo.must('POST', `/clubs/${club.id}/leave`);
    server.clock.advance({ hours: 48 });
    expect(await ratingsOf(members)).toEqual([1020, undefined]);
    await server.addMember({ club, admin }, bo);
    expect(await ratingsOf([ana, bo])).toEqual([1020, 980]);
  });

  test('for good is a former member in the match, with no words or statistics left', async () => {
    const { admin, members } = await server.foundClub(['Ana', 'Bo']);
    const [ana, bo] = members;
    const match = await recordMatch(members);
    await ask(bo, 'dispute', match, 'Bo here, that is wrong');
    await bo.must('DELETE', '/me');

    const { body } = await ask(admin, 'confirm', match);
    expect(body.players[1].displayName).toBe('Former member');
    expect(JSON.stringify(body)).not.toContain('Bo here');
    expect(await ratingsOf(members)).toEqual([1020, undefined]);
    expect((await ana.send('GET', `/ranking/${bo.id}`)).status).toBe(404);
  });
});

test('a result that an admin entered is confirmed by a loser, and disputed by any player', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const [ana, bo, cy] = members;
  const first = await admin.must('POST', '/matches', resultOf(members, '21-15'));
  expect(first).toMatchObject({ recorder: { id: admin.id }, moves: ['withdraw'] });
  expect([await typesIn(ana), await typesIn(cy)]).toEqual([['match.recorded'], ['match.toConfirm']]);
  expect((await admin.must('GET', '/audit')).items[0].action).toBe('match.entered');
  expect((await ask(ana, 'confirm', first)).code).toBe('losers_only');
  expect((await ask(cy, 'confirm', first)).body.status).toBe('confirmed');

  const second = await admin.must('POST', '/matches', resultOf(members, '21-16'));
  expect((await ask(ana, 'dispute', second)).body.status).toBe('disputed');
  await admin.must('PATCH', `/members/${bo.id}`, { role: 'admin' });
  expect((await ask(admin, 'confirm', second)).body.status).toBe('confirmed');
});

test('12 hours before it confirms itself, a result reminds those who can still answer, once', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const match = await recordMatch(members);
  await playMatch(members, '21-1');
  const reminded = () =>
    Promise.all(
      members.map(async (member) => (await member.inbox()).filter(({ type }) => type === 'match.reminder')),
    );

  server.clock.advance({ hours: 36, ms: -1 });
  await server.sweep();
  expect(await reminded()).toEqual([[], [], [], []]);
  server.clock.advance({ ms: 1 });
  await server.sweep();
  await server.sweep();
  const row = { params: { matchId: match.id }, readAt: null };
  expect(await reminded()).toMatchObject([[], [], [row], [row]]);

  await ask(members[2], 'confirm', match);
  expect((await reminded())[3][0].readAt).not.toBeNull();
});

test('a removal sends the admins the results that the member recorded, or was the last who could dispute', async () => {
  const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const [ana, bo, cy, di] = members;
  const matches = [
    await recordMatch([ana, bo]),
    await recordMatch([bo, ana]),
    await recordMatch([bo, cy, ana, di]),
    await recordMatch([bo, ana, cy, di]),
  ];
  await admin.must('PATCH', `/members/${ana.id}`, { status: 'left' });
  expect([await typesIn(admin), (await typesIn(bo))[0]]).toEqual([['match.toRule'], 'match.referred']);

  server.clock.advance({ hours: 48 });
  const after = await Promise.all(matches.map(({ id }) => admin.must('GET', `/matches/${id}`)));
  expect(after.map(({ status }) => status)).toEqual(['disputed', 'disputed', 'confirmed', 'confirmed']);
  expect(after[0]).toMatchObject({ moves: ['uphold', 'void'], steps: [{ move: 'dispute', actor: null }] });
});
