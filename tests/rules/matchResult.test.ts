import { expect, test } from 'vitest';

import { playedAround, readScore, seatPlayer } from '@/lib/rules/matchDraft';
import { isSameResult, isUsualSet, winnerOf } from '@/lib/rules/matchResult';
import { inEnglish } from '@/types/errors';

const typed = (score) => score.split(' ').map((set) => ({ a: set.split('-')[0], b: set.split('-')[1] }));
const sets = (score) => readScore(typed(score)).sets;

test.each([
  ['-', 'Set 1 needs both scores'],
  ['21-15 21-', 'Set 2 needs both scores'],
  ['21-15 - 21-10', 'Set 2 needs both scores'],
  ['21-15 21-21', 'Set 2 is tied at 21–21'],
  ['21-15 15-21', 'Add the deciding set'],
])('the typed score %s is refused', (score, message) => {
  expect(inEnglish(readScore(typed(score)).problem)).toContain(message);
});

test('blank sets at the end are left out, and a zero is a score', () => {
  expect(readScore(typed('21-0 - -'))).toEqual({ sets: [{ a: 21, b: 0 }], problem: null });
});

test('the winner has more sets, not more points', () => {
  expect(winnerOf(sets('21-0 19-21 13-15'))).toBe('B');
});

test('a usual set ends at 21 or 15, or later by two', () => {
  expect(sets('21-19 0-21 15-13 16-14 28-30').every(isUsualSet)).toBe(true);
  expect(sets('21-20 15-14 11-9 25-18 12-2').some(isUsualSet)).toBe(false);
});

test('a result is the same when mirrored, but not with the score reversed', () => {
  const result = { teamA: ['a', 'b'], teamB: ['c', 'd'], sets: sets('21-15 21-18') };
  const mirrored = { teamA: ['d', 'c'], teamB: ['b', 'a'], sets: sets('15-21 18-21') };
  expect(isSameResult(result, mirrored)).toBe(true);
  expect(isSameResult(result, { ...mirrored, sets: result.sets })).toBe(false);
  expect(isSameResult(result, { ...result, teamA: ['a', 'c'], teamB: ['b', 'd'] })).toBe(false);
});

test('choosing a seated player trades seats', () => {
  const [ana, bo] = [{ id: 'ana' }, { id: 'bo' }];
  expect(seatPlayer({ partner: ana, opponent: bo, secondOpponent: null }, 'partner', bo)).toEqual({
    partner: bo,
    opponent: ana,
    secondOpponent: null,
  });
});

test("a time of play is rounded down on the club's clock", () => {
  expect(playedAround('2027-01-06T23:29:00Z', 'Europe/Rome')).toEqual({ day: '2027-01-07', time: '00:15' });
});
