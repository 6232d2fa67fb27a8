import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { recordMatch, resultOf, setsOf } from '../support/matches';
import { NOW, serverForFile } from '../support/suite';

const server = serverForFile();

test('a recorded match is pending, with its winner derived and the stakes shown', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const [ana, bo, cy, di] = members;
  const match = await cy.must('POST', '/matches', resultOf(members, '21-5 19-21 13-15', { winner: 'A' }));

  expect(match).toMatchObject({
    status: 'pending',
    winner: 'B',
    teamA: [ana.id, bo.id],
    teamB: [cy.id, di.id],
    recordedBy: cy.id,
    playedAt: NOW,
    confirmsAt: '2027-03-03T07:00:00.000Z',
    moves: ['withdraw'],
  });
  expect(match.ratingDeltas).toEqual({});
  expect(match.players.map((player) => player.displayName)).toEqual(['Ana', 'Bo', 'Cy', 'Di']);
  expect(match.workings.map((working) => working.change)).toEqual([-20, -20, 20, 20]);

  const isAsked = async (member) => [
    (await member.inbox()).some(
      ({ type, params }) => type === 'match.toConfirm' && params.matchId === match.id,
    ),
    (await member.must('GET', '/matches/to-confirm')).items.length === 1,
  ];
  expect((await Promise.all(members.map(isAsked))).join(' ')).toBe(
    'true,true true,true false,false false,false',
  );
});

describe('an invalid match is refused by name, and nothing is saved', () => {
  let ana, bo, cy, gone, stranger;
  beforeAll(async () => {
    const { club, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Gus']);
    [ana, bo, cy, gone] = members;
    await gone.must('POST', `/clubs/${club.id}/leave`);
    stranger = (await server.foundClub()).admin;
  });

  async function expectRefusal(body, message) {
    const { status, body: reply } = await ana.send('POST', '/matches', body);
    expect([status, reply.error?.message]).toEqual([422, expect.stringContaining(message)]);
    expect((await ana.must('GET', '/matches')).items).toEqual([]);
  }

  test('acceptance 8: a set at 21–21', () =>
    expectRefusal(resultOf([ana, bo], '21-21'), 'Set 1 is tied at 21–21'));

  test.each([
    [setsOf('21-15 100-98'), 'Set 2: each score is a whole number from 0 to 99'],
    [[{ a: 21, b: -1 }], 'Set 1: each score'],
    [[{ a: 21.5, b: 3 }], 'Set 1: each score'],
    [setsOf('21-15 15-21'), 'Add the deciding set'],
    [[], '1 to 9 sets'],
    [Array(11).fill({ a: 21, b: 3 }), '1 to 9 sets'],
  ])('sets %j', (sets, message) => expectRefusal({ ...resultOf([ana, bo]), sets }, message));

  test('players', async () => {
    await expectRefusal(resultOf([ana, bo, bo, cy]), 'Bo appears twice');
    await expectRefusal(resultOf([ana, { id: ana.id.toUpperCase() }]), 'Ana appears twice');
    await expectRefusal(resultOf([ana, gone]), 'Gus is not an active member');
    await expectRefusal(resultOf([ana, bo, cy, stranger]), 'Player 2 of side B is not a member');
    await expectRefusal(resultOf([ana, { id: randomUUID() }]), 'Player 1 of side B');
    await expectRefusal({ ...resultOf([ana, bo]), format: 'doubles' }, 'Check side A');
    await expectRefusal(resultOf([bo, cy]), 'a match that you played in');
  });

  test('a time in the future', () =>
    expectRefusal(resultOf([ana, bo], '21-15', { playedAt: '2027-03-01T07:00:01Z' }), 'in the future'));
});

test('the same result within twelve hours is a possible duplicate, also mirrored', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const [ana, bo, cy, di] = members;
  const first = await recordMatch(members, '21-15 21-18');
  const mirrored = resultOf([di, cy, bo, ana], '15-21 18-21');

  server.clock.advance({ hours: 12 });
  const { body } = await di.send('POST', '/matches', mirrored);
  expect(body.error).toMatchObject({ code: 'possible_duplicate', params: { matchId: first.id } });
  const another = await di.must('POST', '/matches', { ...mirrored, allowDuplicate: true });

  // A void match, and one more than twelve hours away, are no duplicates.
  await di.must('POST', `/matches/${another.id}/void`);
  server.clock.advance({ ms: 1 });
  expect((await di.send('POST', '/matches', mirrored)).status).toBe(201);
});

test('an unusual score is saved, and a repeated request saves it once', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo']);
  const send = () =>
    members[0].must('POST', '/matches', resultOf(members, '99-0'), { 'idempotency-key': 'one' });
  expect((await send()).id).toBe((await send()).id);
  expect((await members[0].must('GET', '/matches')).items).toHaveLength(1);
});

test("a result is tied to the recorder's own booking only", async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Bo', 'Cy'], { courts: 1 });
  const [ana, bo, cy] = members;
  const slot = { courtId: courts[0].id, start: '2027-03-01T09:00:00Z', end: '2027-03-01T10:00:00Z' };
  const { id: bookingId } = await ana.must('POST', '/bookings', slot);
  const own = await recordMatch([ana, bo], '21-15', { bookingId });
  await recordMatch([cy, bo], '21-15', { bookingId });
  const tied = await server.db
    .selectFrom('matches')
    .select('id')
    .where('bookingId', '=', bookingId)
    .execute();
  expect(tied).toEqual([{ id: own.id }]);
});

test("a player's history is paged by time of play, and stays inside the club", async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy']);
  const [ana, bo, cy] = members;
  const older = await recordMatch([ana, bo], '21-1', { playedAt: '2027-02-01T10:00:00+01:00' });
  const first = await recordMatch([cy, ana]);
  const second = await recordMatch([ana, bo]);
  const oldest = await recordMatch([ana, bo], '21-2', { playedAt: '2027-01-01T10:00:00Z' });
  await recordMatch([bo, cy]);

  const page = await cy.must('GET', `/matches?userId=${ana.id}&limit=1`);
  const rest = await cy.must('GET', `/matches?userId=${ana.id}&cursor=${page.nextCursor}`);
  expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([
    second.id,
    first.id,
    older.id,
    oldest.id,
  ]);

  const { admin: outsider } = await server.foundClub();
  expect((await outsider.must('GET', `/matches?userId=${ana.id}`)).items).toEqual([]);
  for (const [method, path] of [
    ['GET', `/matches/${first.id}`],
    ['GET', `/matches/${first.id}/void-preview`],
    ['POST', `/matches/${first.id}/void`],
    ['GET', `/ranking/${ana.id}`],
  ]) {
    expect((await outsider.send(method, path)).status).toBe(404);
  }
});

test('a result of the same booking is a possible duplicate whenever it is dated, and the partner is told', async () => {
  const { members, courts } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di'], { courts: 1 });
  const [ana, bo, cy, di] = members;
  const slot = { courtId: courts[0].id, start: '2027-03-01T09:00:00Z', end: '2027-03-01T10:00:00Z' };
  const { id: bookingId } = await ana.must('POST', '/bookings', { ...slot, isOpenSession: true });
  await bo.must('POST', `/bookings/${bookingId}/join`);
  server.clock.advance({ days: 3 });
  const first = await recordMatch(members, '21-15', { bookingId, playedAt: slot.start });

  expect((await bo.inbox())[0]).toMatchObject({ type: 'match.recorded', params: { matchId: first.id } });
  const again = await bo.send('POST', '/matches', resultOf([bo, ana, cy, di], '21-15', { bookingId }));
  expect(again.code).toBe('possible_duplicate');
});

test('a member can have 100 unanswered results with one other player', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy']);
  const [ana, bo, cy] = members;
  const matches = await Promise.all(Array.from({ length: 100 }, () => recordMatch([ana, bo])));
  const recordWith = (other) => ana.send('POST', '/matches', resultOf([ana, other], '21-9'));
  expect((await recordWith(bo)).body.error).toMatchObject({
    code: 'unanswered_player_limit',
    params: { max: 100 },
  });
  expect((await recordWith(cy)).status).toBe(201);

  await bo.must('POST', `/matches/${matches[0].id}/confirm`);
  expect((await recordWith(bo)).status).toBe(201);
});
