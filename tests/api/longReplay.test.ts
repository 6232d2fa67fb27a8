import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import { RatingTable } from '@/lib/rules/replay';
import { seedClub } from '@/scripts/bench/data/club';
import { seededRandom } from '@/scripts/bench/data/random';
import { isReplaying, MATCHES_PER_STEP, removeFromLedger } from '@/server/lib/features/ranking/voiding';
import { changeClub } from '@/server/lib/platform/transactions';

import { clientOf } from '../support/client';
import { serverForFile } from '../support/suite';

const server = serverForFile({ now: new Date().toISOString() });
let club;

beforeAll(async () => {
  const seeding = {
    db: server.db,
    random: seededRandom(7),
    settings: server.services.settings,
    passwordHash: '',
  };
  // With this many members, players are still passing their fifth match in the later steps.
  const matches = MATCHES_PER_STEP * 2.2;
  club = await seedClub(seeding, {
    courts: 1,
    slotMinutes: 60,
    members: 800,
    bookings: 1,
    matches,
    days: 30,
  });
  await sql`analyze`.execute(server.db);
});

const as = ({ token }) => clientOf(server.origin, token);
const ledger = () => server.db.selectFrom('matchRatings').selectAll().orderBy('seq').execute();
const voidOldest = async () =>
  as(club.admin).must('POST', `/matches/${(await ledger())[0].matchId}/void`, { reason: 'Never played' });

/** What a server leaves behind when it stops after a void's first step. */
async function interruptedVoid() {
  const [{ matchId }] = await ledger();
  await changeClub(server.services, club.id, (change) => removeFromLedger(change, matchId));
  expect(await isReplaying(server.db, club.id)).toBe(true);
}

async function expectSameAsFromScratch() {
  const figures = ['userId', 'rating', 'ratedMatches', 'wins'] as const;
  const members = await server.db.selectFrom('memberships').select(figures).execute();
  const table = new RatingTable(
    members.map(({ userId }) => ({ userId, rating: 1000, ratedMatches: 0, wins: 0, lastChange: 0 })),
  );
  const rows = await ledger();
  const workings = rows.map((row) =>
    table.apply(row).map(({ ratingBefore, k, change }) => `${ratingBefore} ${k} ${change}`),
  );
  expect(
    rows.map((row) =>
      row.changes.map((change, seat) => `${row.ratingsBefore[seat]} ${row.kFactors[seat]} ${change}`),
    ),
  ).toEqual(workings);
  expect(members.map(({ userId }) => table.of(userId))).toMatchObject(members);
}

test('a void of several steps is complete when it answers, and does what its preview said', async () => {
  const { players } = await as(club.admin).must('GET', `/matches/${club.oldestMatchId}/void-preview`);
  await voidOldest();
  await expectSameAsFromScratch();
  const { ranked, provisional } = await as(club.admin).must('GET', '/ranking');
  const ratings = new Map([...ranked, ...provisional].map(({ user, rating }) => [user.id, rating]));
  expect(players.length).toBeGreaterThan(4);
  expect(players.map(({ user }) => ratings.get(user.id))).toEqual(players.map(({ to }) => to));
});

test('the sweep finishes an interrupted replay, with a match that was confirmed meanwhile', async () => {
  const [{ playerIds }] = await ledger();
  const [winner, loser] = playerIds.map((id) =>
    [club.veteran, ...club.members].find(({ userId }) => userId === id),
  );
  await interruptedVoid();
  const result = {
    format: 'singles',
    teamA: [winner.userId],
    teamB: [loser.userId],
    sets: [{ a: 21, b: 3 }],
  };
  await as(loser).must('POST', `/matches/${(await as(winner).must('POST', '/matches', result)).id}/confirm`);
  await server.sweep();
  await expectSameAsFromScratch();
});

test.each([
  ['a read of the ladder', () => as(club.veteran).must('GET', '/ranking')],
  ['another void', voidOldest],
])('%s waits for an unfinished replay', async (_, act) => {
  await as(club.veteran).must('GET', '/ranking');
  await interruptedVoid();
  await act();
  await expectSameAsFromScratch();
});
