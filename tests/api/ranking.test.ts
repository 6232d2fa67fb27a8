import fc from 'fast-check';
import { expect, test } from 'vitest';

import { narrowed, rankMoves } from '@/lib/rules/ladder';
import { setStartingRating } from '@/server/lib/features/ranking';
import { changeClub } from '@/server/lib/platform/transactions';

import { ladderRows, playMatch, ratingsOf, recordMatch } from '../support/matches';
import { serverForFile } from '../support/suite';

const server = serverForFile();

const progressOf = (player, viewer = player) => viewer.must('GET', `/ranking/${player.id}`);

// prettier-ignore
test.each([
  [[[1200, 10], [1000, 0], [1000, 4], [1000, 5]], [9, 14, -14, -9]],
  [[[1008, 0], [1009, 0], [1000, 0], [1000, 0]], [20, 20, -20, -20]],
])('doubles at %j gives %j', async (standings, changes) => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  for (const [seat, [rating, ratedMatches]] of standings.entries()) {
    const figures = { rating, ratedMatches, wins: ratedMatches };
    await server.db.updateTable('memberships').set(figures).where('userId', '=', members[seat].id).execute();
  }
  const { ratingDeltas } = await playMatch(members);
  expect(members.map(({ id }) => ratingDeltas[id])).toEqual(changes);
});

test('five matches earn a rank, equal ratings share one, and the ladder follows its members', async () => {
  const { club, admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const ranks = async () => (await ladderRows([...members, admin])).map((row) => row?.rank);
  for (let played = 0; played < 4; played++) await playMatch(members);
  expect(await ranks()).toEqual([null, null, null, null, null]);
  await playMatch(members);
  expect(await ranks()).toEqual([1, 1, 3, 3, null]);

  await members[1].must('POST', `/clubs/${club.id}/leave`);
  await members[2].must('PATCH', '/me', { displayName: 'Cyril' });
  expect(await ranks()).toEqual([1, undefined, 2, 2, null]);
  expect(await progressOf(members[2])).toMatchObject((await ladderRows([members[2]]))[0]);
  expect((await ladderRows([members[2]]))[0].user.displayName).toBe('Cyril');
});

test('progress starts empty, and only members have any', async () => {
  const { club, admin } = await server.foundClub();
  const empty = {
    rating: 1000,
    peak: 1000,
    change30Days: 0,
    streak: 0,
    chart: [],
    partners: [],
    headToHead: null,
  };
  expect(await progressOf(admin)).toMatchObject(empty);
  const applicant = await server.signUp('Applicant');
  await applicant.must('POST', `/clubs/${club.id}/join`);
  expect((await admin.send('GET', `/ranking/${applicant.id}`)).status).toBe(404);
  expect((await applicant.send('GET', '/ranking')).status).toBe(403);
});

test('progress has the streak, peak, partners and head-to-head', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const [ana, bo, cy, di] = members;
  await playMatch([ana, bo, cy, di]);
  await playMatch([cy, ana]);
  await playMatch([bo, di, cy, ana]);
  expect(await progressOf(ana, cy)).toMatchObject({
    wins: 1,
    losses: 2,
    streak: -2,
    peak: 1020,
    partners: [{ user: { displayName: 'Bo' }, wins: 1, losses: 0 }],
    headToHead: { against: { wins: 1, losses: 1 }, together: { wins: 0, losses: 1 } },
  });
});

test('after a void, every figure is what it would have been without the match', async () => {
  async function season(withMistake) {
    server.clock.set('2027-03-01T07:00:00Z');
    const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
    const [ana, bo, cy, di] = members;
    await playMatch([di, ana]);
    server.clock.advance({ days: 10 });
    const mistake = withMistake && (await playMatch([ana, di]));
    for (const rival of [bo, bo, cy, bo, cy]) await playMatch([ana, rival]);
    await playMatch([cy, bo]);
    server.clock.advance({ days: 21 });
    return { admin, members, mistake };
  }
  const figuresOf = (members) =>
    Promise.all(members.map(async (member) => ({ ...(await progressOf(member)), user: null })));
  const clean = await season(false);
  const expected = await figuresOf(clean.members);

  const { admin, members, mistake } = await season(true);
  const before = await ratingsOf(members);
  const path = `/matches/${mistake.id}`;
  expect((await members[0].send('GET', `${path}/void-preview`)).status).toBe(403);
  const preview = await admin.must('GET', `${path}/void-preview`);
  expect(await ratingsOf(members)).toEqual(before);
  expect((await admin.send('POST', `${path}/void`, { reason: ' ' })).code).toBe('void_needs_reason');
  const voided = await admin.must('POST', `${path}/void`, { reason: 'Never played' });

  expect([voided.status, voided.ratingDeltas]).toEqual(['void', {}]);
  expect(await figuresOf(members)).toEqual(expected);
  expect(expected[3]).toMatchObject({ rating: 1020, change30Days: 0, lastChange: 20 });
  expect(preview.laterMatches).toBe(6);
  expect(Object.fromEntries(preview.players.map(({ user, from, to }) => [user.id, [from, to]]))).toEqual(
    Object.fromEntries(members.map(({ id }, seat) => [id, [before[seat], expected[seat].rating]])),
  );
  expect((await members[3].inbox())[0]).toMatchObject({
    type: 'match.voided',
    params: { matchId: mistake.id },
  });
  expect((await admin.must('GET', '/audit')).items[0]).toMatchObject({
    action: 'match.voided',
    reason: 'Never played',
  });
});

/** The published formula, written apart from the app's rules. */
function replayFromScratch(playerCount, confirmed) {
  const table = Array.from({ length: playerCount }, () => ({
    rating: 1000,
    wins: 0,
    losses: 0,
    lastChange: 0,
  }));
  const deltas = confirmed.map(({ seats, aWins }) => {
    const half = seats.length / 2;
    const mean = (side) => side.reduce((sum, seat) => sum + table[seat].rating, 0) / half;
    const expectedA = 1 / (1 + 10 ** ((mean(seats.slice(half)) - mean(seats.slice(0, half))) / 400));
    return seats.map((seat, index) => {
      const player = table[seat];
      const won = index < half === aWins;
      const k = player.wins + player.losses < 5 ? 40 : 24;
      player.lastChange = Number((k * (Number(won) - (index < half ? expectedA : 1 - expectedA))).toFixed(0));
      player.rating += player.lastChange;
      player[won ? 'wins' : 'losses'] += 1;
      return player.lastChange;
    });
  });
  return { table, deltas };
}

test('any mix of record, confirm, dispute, void and waiting equals a replay from scratch', async () => {
  const recording = fc.record({
    kind: fc.constant('record'),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 4, maxLength: 4 }),
    size: fc.constantFrom(2, 4),
    aWins: fc.boolean(),
  });
  const answer = fc.record({
    kind: fc.constantFrom('confirm', 'confirm', 'dispute', 'withdraw', 'uphold', 'void', 'void', 'wait'),
    back: fc.nat(6),
  });
  const steps = fc.array(fc.oneof(recording, answer, answer), { minLength: 60, maxLength: 60 });
  let voidsWithReplay = 0;

  async function check(script) {
    const { admin, members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di', 'Eve']);
    const matches = [];
    let ledger = [];
    const confirm = (match) => ledger.push(Object.assign(match, { status: 'confirmed' }));

    for (const { kind, order, size, aWins, back } of script) {
      const match = matches.at(-1 - back);
      if (kind === 'record') {
        const seats = order.slice(0, size);
        const players = seats.map((seat) => members[seat]);
        const { id, confirmsAt } = await recordMatch(players, aWins ? '21-15' : '15-21');
        matches.push({ id, confirmsAt, seats, players, aWins, status: 'pending' });
      } else if (kind === 'wait') {
        server.clock.advance({ hours: 30 });
        const now = server.clock().toISOString();
        matches.filter((one) => one.status === 'pending' && one.confirmsAt <= now).forEach(confirm);
      } else if (match) {
        const [actor, request, allowedFrom, outcome] = {
          confirm: [match.players.at(-1), 'confirm', ['pending'], 'confirmed'],
          dispute: [match.players.at(-1), 'dispute', ['pending'], 'disputed'],
          withdraw: [match.players[0], 'void', ['pending'], 'void'],
          uphold: [admin, 'confirm', ['disputed'], 'confirmed'],
          void: [admin, 'void', ['disputed', 'confirmed'], 'void'],
        }[kind];
        await actor.send('POST', `/matches/${match.id}/${request}`, { reason: 'Because' });
        if (!allowedFrom.includes(match.status)) continue;
        if (ledger.slice(0, -1).includes(match)) voidsWithReplay += 1;
        ledger = ledger.filter((other) => other !== match);
        match.status = outcome;
        if (outcome === 'confirmed') confirm(match);
      }
    }

    const { table, deltas } = replayFromScratch(members.length, ledger);
    expect(await ladderRows(members)).toMatchObject(table);
    const { items } = await admin.must('GET', '/matches?limit=200');
    for (const match of matches) {
      const { status, workings, ratingDeltas } = items.find(({ id }) => id === match.id);
      expect(status).toBe(match.status);
      if (status === 'confirmed')
        expect(workings.map(({ change }) => change)).toEqual(deltas[ledger.indexOf(match)]);
      else expect(ratingDeltas).toEqual({});
    }
  }

  await fc.assert(
    fc.asyncProperty(steps, check).beforeEach(() => void server.clock.set('2027-03-01T07:00:00Z')),
    { seed: 4021, numRuns: 10, endOnFailure: true },
  );
  expect(voidsWithReplay).toBeGreaterThan(5);
}, 120_000);

test('a division has its own ranks, and the week and the month follow the club’s calendar', async () => {
  const { members } = await server.foundClub(['Ana', 'Bo', 'Cy', 'Di']);
  const [ana, bo, cy, di] = members;
  server.clock.set('2027-02-20T12:00:00Z');
  for (let played = 0; played < 5; played++) await playMatch(members);
  for (const member of [bo, cy]) await member.must('PATCH', '/me', { division: 'women' });
  const ladder = (query = '') => ana.must('GET', `/ranking${query}`);
  const namesAnd = (figure) => (row) => `${row.user.displayName} ${row[figure]}`;
  expect((await ladder('?division=women')).ranked.map(namesAnd('rank'))).toEqual(['Bo 1', 'Cy 2']);
  expect(await ladder('?division=men')).toEqual({ ranked: [], provisional: [] });

  // Half past midnight on 1 March, in Berlin.
  server.clock.set('2027-02-28T23:30:00Z');
  await ladder();
  const upsets = [];
  for (let played = 0; played < 6; played++) upsets.push(await playMatch([cy, ana]));
  const climbsOn = (shown) => members.map(({ id }) => rankMoves(shown).get(id));
  let latest = await ladder();
  expect(climbsOn(latest)).toEqual([-2, 0, 1, -1]);
  expect(await progressOf(cy)).toMatchObject({ ...latest.ranked[1], form: [true, true, true, true, true] });

  const leaders = (query) => di.must('GET', `/ranking/leaders?${query}`);
  const gained = upsets.reduce((sum, { ratingDeltas }) => sum + ratingDeltas[cy.id], 0);
  expect(await leaders('period=month')).toMatchObject({
    mostWins: [{ user: { id: cy.id }, wins: 6, losses: 0 }],
    mostClimbed: [{ user: { id: cy.id }, change: gained }],
  });
  expect((await leaders('period=year')).mostWins.map(namesAnd('place'))).toEqual(['Cy 1', 'Bo 2', 'Ana 2']);
  expect((await leaders('period=year&division=women')).mostWins.map(namesAnd('wins'))).toEqual([
    'Cy 6',
    'Bo 5',
  ]);

  server.clock.advance({ days: 8 });
  latest = await ladder();
  expect(climbsOn(latest)).toEqual([0, 0, 0, 0]);
  expect(narrowed(latest, { since: '2027-02-25T00:00:00.000Z' }).ranked.map(namesAnd('rank'))).toEqual([
    'Cy 1',
    'Ana 2',
  ]);
});

test('a starting rating is where the history begins, and where a void goes back to', async () => {
  const { club, admin, members } = await server.foundClub(['Ana', 'Bo']);
  const [ana] = members;
  const startAt = (rating) =>
    changeClub(server.services, club.id, (change) => setStartingRating(change, ana.id, rating));
  expect(await startAt(1200)).toBe(true);
  const [first] = [await playMatch(members), await playMatch(members)];
  expect(await startAt(1500)).toBe(false);

  await admin.must('POST', `/matches/${first.id}/void`, { reason: 'Never played' });
  expect(await progressOf(ana)).toMatchObject({
    startingRating: 1200,
    rating: 1210,
    chart: [{ rating: 1200 }, { rating: 1210 }],
  });
});
