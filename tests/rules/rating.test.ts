import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { rankPlayers, successRate, withChangedRows } from '@/lib/rules/ladder';
import { bestPartners, headToHead, ratingHistory, streakOf, thinned } from '@/lib/rules/progress';
import { fairestSplit, rateMatch } from '@/lib/rules/rating';

const seated = (...players) =>
  players.map(([rating, ratedMatches = 0], seat) => ({ userId: `p${seat}`, rating, ratedMatches }));
const changes = (players, winner) => rateMatch(players, winner).map((working) => working.change);

describe('a rating change', () => {
  // prettier-ignore
  test.each([
    ['two newcomers', [[1000], [1000]], [20, -20]],
    ['the fifth match uses 40 and the sixth 24', [[1000, 4], [1000, 5]], [20, -12]],
    ['each player has their own K', [[1200, 10], [1000, 0], [1000, 4], [1000, 5]], [9, 14, -14, -9]],
    ['the average is not rounded', [[1008], [1009], [1000], [1000]], [20, 20, -20, -20]],
    ['a sure win moves nobody', [[2000, 9], [1000, 9]], [0, 0]],
    ['there is no floor', [[5, 9], [5, 9]], [12, -12]],
  ])('%s', (_, players, expected) => {
    expect(changes(seated(...players), 'A')).toEqual(expected);
  });

  test('is the same whichever side is called A', () => {
    const player = fc.tuple(fc.integer({ min: 400, max: 2000 }), fc.nat(8));
    fc.assert(
      fc.property(player, player, player, player, (one, two, three, four) => {
        const [a, b, c, d] = changes(seated(one, two, three, four), 'A');
        expect(changes(seated(three, four, one, two), 'B')).toEqual([c, d, a, b]);
      }),
      { seed: 21, numRuns: 2000 },
    );
  });
});

test('fair teams pair the strongest with the weakest, and keep sides that are already fair', () => {
  const ratings = (...values) => fairestSplit(values.map((rating) => ({ rating }))).map((p) => p.rating);
  expect(ratings(1300, 1200, 900, 1000)).toEqual([1300, 900, 1200, 1000]);
  expect(ratings(1000, 1100, 1100, 1000)).toEqual([1000, 1100, 1100, 1000]);
});

describe('the ladder', () => {
  const player = (displayName, rating, ratedMatches) => ({
    user: { id: displayName, displayName, photoUrl: null },
    rating,
    ratedMatches,
  });
  const places = (entries) => entries.map(({ rank, user }) => `${rank} ${user.displayName}`);
  const ladder = rankPlayers([
    player('New', 1000, 0),
    player('Zoe', 1050, 5),
    player('Dee', 990, 7),
    player('Rising', 1300, 4),
    player('Álvaro', 1050, 30),
    player('Falling', 950, 2),
    player('Top', 1100, 5),
  ]);

  test('equal ratings share a rank, and provisional players have none', () => {
    expect(places(ladder.ranked)).toEqual(['1 Top', '2 Álvaro', '2 Zoe', '4 Dee']);
    expect(places(ladder.provisional)).toEqual(['null Rising', 'null Falling', 'null New']);
  });

  test('a live change re-ranks everyone, and adds nobody', () => {
    const after = withChangedRows(ladder, [
      { userId: 'Rising', rating: 1310, ratedMatches: 5 },
      { userId: 'Gone', rating: 2000, ratedMatches: 9 },
    ]);
    expect(places(after.ranked)).toEqual(['1 Rising', '2 Top', '3 Álvaro', '3 Zoe', '5 Dee']);
    expect(after.provisional).toHaveLength(2);
  });

  test('there is no success rate without a match', () => {
    expect(successRate({ wins: 0, losses: 0 })).toBeNull();
    expect(successRate({ wins: 3, losses: 1 })).toBe(0.75);
  });
});

describe('progress', () => {
  const result = (won, ...playerIds) => ({ won, playerIds, seat: playerIds.indexOf('me') + 1 });

  test.each([
    [[], 0],
    [[true, true], 2],
    [[false, true, true, true], 3],
    [[true, false, false], -2],
  ])('the streak of %j is %i', (wins, streak) => {
    expect(streakOf(wins.map((won) => ({ won })))).toBe(streak);
  });

  test('partners and head-to-head follow the sides', () => {
    const results = [
      result(true, 'me', 'ana', 'bo', 'cy'),
      result(true, 'bo', 'cy', 'ana', 'me'),
      result(false, 'me', 'bo', 'ana', 'cy'),
      result(true, 'cy', 'me', 'ana', 'bo'),
      result(false, 'ana', 'me'),
    ];
    expect(bestPartners(results)).toEqual([
      { userId: 'ana', wins: 2, losses: 0 },
      { userId: 'cy', wins: 1, losses: 0 },
    ]);
    expect(headToHead(results, 'ana')).toEqual({
      against: { wins: 2, losses: 1 },
      together: { wins: 2, losses: 0 },
    });
  });

  test('a long history is thinned, keeping its ends and extremes', () => {
    expect(thinned(ratingHistory([]))).toEqual([]);
    const points = Array.from({ length: 1001 }, (_, index) => ({
      at: `${index}`,
      rating: 1000 + (index % 9),
    }));
    points[333].rating = 1500;
    points[778].rating = 500;
    const chart = thinned(points);
    expect(chart.length).toBeLessThan(65);
    expect(chart).toEqual(expect.arrayContaining([points[0], points[333], points[778], points[1000]]));
  });
});
