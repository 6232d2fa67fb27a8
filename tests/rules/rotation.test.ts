import fc from 'fast-check';
import { expect, test } from 'vitest';

import { planGames } from '@/lib/rules/rotation/plan';
import { keptGames, openRounds } from '@/lib/rules/rotation/rounds';
import { standingsOf } from '@/lib/rules/rotation/standings';

import { setsOf } from '../support/matches';

const playersRated = (ratings) => ratings.map((rating, index) => ({ id: `p${index}`, rating }));
const playersOf = (count) =>
  playersRated(Array.from({ length: count }, (_, index) => 800 + ((index * 137) % 500)));
const freshPlan = (players, courts) => planGames({ players, courts, pass: 1, kept: [] });
const pairsIn = ({ playerIds: [a, b, c, d] }) => [[a, b].sort().join(), [c, d].sort().join()];
const roundsOf = (games) =>
  [...new Set(games.map(({ round }) => round))].map((round) => games.filter((game) => game.round === round));
const gamesOf = (games, id) => games.filter(({ playerIds }) => playerIds.includes(id)).length;

function spreadOf(games, players) {
  const counts = players.map(({ id }) => gamesOf(games, id));
  return Math.max(...counts) - Math.min(...counts);
}

function expectPlayable(games, courts) {
  const pairs = games.flatMap(pairsIn);
  expect(new Set(pairs).size).toBe(pairs.length);
  for (const round of roundsOf(games)) {
    expect(new Set(round.flatMap(({ playerIds }) => playerIds)).size).toBe(round.length * 4);
    expect(new Set(round.map(({ court }) => court)).size).toBe(round.length);
    expect(Math.max(...round.map(({ court }) => court))).toBeLessThanOrEqual(courts);
  }
}

function expectWholeAndFair(players, courts) {
  const games = freshPlan(players, courts);
  const rounds = roundsOf(games);
  expectPlayable(games, courts);
  expect(games).toHaveLength(Math.floor((players.length * (players.length - 1)) / 4));
  expect(rounds).toHaveLength(Math.ceil(games.length / Math.min(courts, Math.floor(players.length / 4))));
  const spreads = rounds.map((_, last) => spreadOf(rounds.slice(0, last + 1).flat(), players));
  expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
}

test('up to 16 players use every pair on any number of courts, and it is fair to stop after any round', () => {
  for (let size = 4; size <= 16; size++) {
    for (let courts = 1; courts <= size / 4; courts++) expectWholeAndFair(playersOf(size), courts);
  }
});

test('so do 4 to 32 players of any ratings on 1 to 8 courts', () => {
  const ratings = fc.array(fc.integer({ min: 500, max: 1800 }), { minLength: 4, maxLength: 32, size: 'max' });
  fc.assert(
    fc.property(ratings, fc.integer({ min: 1, max: 8 }), (rated, courts) =>
      expectWholeAndFair(playersRated(rated), courts),
    ),
    {
      seed: 2115,
      numRuns: 25,
      examples: [
        [Array(32).fill(1000), 1],
        [Array(32).fill(1000), 8],
        [Array(29).fill(1000), 7],
      ],
    },
  );
});

test.each([
  [4, 1],
  [5, 1],
  [8, 1],
  [8, 2],
  [9, 2],
  [12, 3],
  [13, 3],
  [16, 4],
])('%i players on %i courts oppose everyone twice', (size, courts) => {
  const meetings = new Map();
  for (const { playerIds } of freshPlan(playersOf(size), courts)) {
    for (const one of playerIds.slice(0, 2)) {
      for (const other of playerIds.slice(2)) {
        const key = [one, other].sort().join();
        meetings.set(key, (meetings.get(key) ?? 0) + 1);
      }
    }
  }
  expect([...meetings.values()]).toEqual(Array((size * (size - 1)) / 2).fill(2));
});

test('among plans that are as fair, games are more even than in a draw blind to ratings', () => {
  const ratingOf = (id) => playersOf(32).find((player) => player.id === id).rating;
  const gapIn = ({ playerIds: [a, b, c, d] }) =>
    Math.abs(ratingOf(a) + ratingOf(b) - ratingOf(c) - ratingOf(d));
  const totalGap = (playersFor) =>
    [7, 10, 12, 14, 20]
      .flatMap((size) => freshPlan(playersFor(size), 3))
      .reduce((sum, game) => sum + gapIn(game), 0);
  expect(totalGap(playersOf)).toBeLessThan(0.9 * totalGap((size) => playersRated(Array(size).fill(1000))));
});

test('arrivals and departures keep what was played, repeat no partner, and favour nobody', () => {
  const event = fc.record({ after: fc.integer({ min: 0, max: 5 }), arrives: fc.boolean(), who: fc.nat() });
  fc.assert(
    fc.property(
      fc.integer({ min: 4, max: 32 }),
      fc.integer({ min: 1, max: 8 }),
      fc.array(event, { minLength: 1, maxLength: 3 }),
      (size, courts, events) => {
        let players = playersOf(size);
        let games = freshPlan(players, courts).map((game) => ({ ...game, sets: null }));
        for (const [index, { after, arrives, who }] of events.entries()) {
          for (const game of games.filter(({ sets }) => !sets).slice(0, after)) game.sets = setsOf('21-15');
          const newcomer =
            (arrives && players.length < 32) || players.length === 4
              ? { id: `late${index}`, rating: 1000 }
              : null;
          players = newcomer
            ? [...players, newcomer]
            : players.filter((_, place) => place !== who % players.length);
          const playerIds = players.map(({ id }) => id);

          const kept = keptGames(games, { playerIds, courts });
          const [round] = openRounds(games);
          const planned = planGames({
            players,
            courts,
            pass: 1,
            kept,
            underWay: round && { round, skipping: [] },
          });
          expect(kept.filter(({ sets }) => sets)).toEqual(games.filter(({ sets }) => sets));
          games = [...kept, ...planned.map((game) => ({ ...game, sets: null }))];

          expectPlayable(games, courts);
          expect(playerIds).toEqual(
            expect.arrayContaining([...new Set(planned.flatMap((game) => game.playerIds))]),
          );
          const stayers = players.filter(({ id }) => id.startsWith('p'));
          if (stayers.length > 0) expect(spreadOf(games, stayers)).toBeLessThanOrEqual(2);
          if (newcomer && planned.length > 1) expect(gamesOf(planned, newcomer.id)).toBeGreaterThan(0);

          // The plan ends only when someone is down to their last new partner, or no two new pairs are left.
          const used = new Set(games.flatMap(pairsIn));
          const newPartners = playerIds.map(
            (id) => playerIds.filter((other) => other !== id && !used.has([id, other].sort().join())).length,
          );
          expect(Math.min(...newPartners)).toBeLessThanOrEqual(1);
        }
      },
    ),
    { seed: 1521, numRuns: 30 },
  );
});

test('whoever loses a game to a departure makes it up, so that the pass ends within one game', () => {
  for (const [size, courts] of [
    [9, 2],
    [10, 2],
    [13, 3],
  ]) {
    const plan = freshPlan(playersOf(size), courts);
    for (const round of [1, 2, 3, 4, 5]) {
      const dropped = plan.find((game) => game.round === round);
      const players = playersOf(size).filter(({ id }) => id !== dropped.playerIds[0]);
      const kept = plan.filter((game) => game.round <= round && game !== dropped);
      const planned = planGames({ players, courts, pass: 1, kept, underWay: { round, skipping: [] } });
      expect(spreadOf([...kept, ...planned], players), `${size} in round ${round}`).toBeLessThanOrEqual(1);
    }
  }
});

test('standings go by share of wins, then point difference and points per game, and equals share a place', () => {
  const game = (teamA, teamB, score, matchStatus = null) => ({
    teamA: [...teamA],
    teamB: [...teamB],
    sets: setsOf(score),
    matchStatus,
  });
  const placesAfter = (games) =>
    standingsOf(
      [...'abcde'].map((id) => ({ id, presence: 'in' })),
      games,
    )
      .map(({ playerId, place }) => playerId + place)
      .join(' ');

  expect(placesAfter([game('ab', 'cd', '21-15')])).toBe('a1 b1 c3 d3 e5');
  expect(placesAfter([game('ab', 'cd', '21-15'), game('ae', 'bc', '21-19')])).toBe('a1 e2 b3 c4 d5');
  expect(placesAfter([game('ab', 'cd', '15-13'), game('ae', 'cd', '21-19')])).toBe('e1 a2 b3 c4 d4');
  expect(placesAfter([game('ab', 'cd', '21-15'), game('cd', 'ab', '21-0', 'void')])).toBe('a1 b1 c3 d3 e5');
});
