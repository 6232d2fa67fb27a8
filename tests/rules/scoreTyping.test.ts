import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BLANK_SET, readScore } from '@/lib/rules/matchDraft';
import { typeScore } from '@/lib/rules/scoreTyping';

const BLANK = [BLANK_SET, BLANK_SET];
const written = (sets) => sets.map(({ a, b }) => `${a}-${b}`).join(' ');
const typed = (score) => score.split(' ').map((set) => ({ a: set.split('-')[0], b: set.split('-')[1] }));

/** Presses the keys one by one, starting in the first box and following the focus. */
function press(keys) {
  let [sets, box] = [BLANK, 0];
  for (const key of keys) {
    const after = typeScore(sets, box, sets[Math.floor(box / 2)][box % 2 ? 'b' : 'a'] + key);
    [sets, box] = [after.sets, after.nextBox ?? box];
  }
  return sets;
}

test.each([
  ['21152118', '21-15 21-18'],
  ['2199211513', '21-9 9-21 15-13'],
  ['21-15, 18-21, 15-7', '21-15 18-21 15-7'],
  ['21 3 21 0', '21-3 21-0'],
  ['21:09 30/28', '21-09 30-28'],
  ['٢١۱۵２１18', '21-15 21-18'],
  ['2132118', '21-3 21-18'],
  ['3212119315', '3-21 21-19 3-15'],
  ['2115', '21-15 -'],
])('the keys %s give %s', (keys, score) => {
  expect(written(press(keys))).toBe(score);
});

test('any best of three comes out the same typed or pasted, with any separators', () => {
  const loser = fc.integer({ min: 0, max: 37 });
  const separator = fc.constantFrom(' ', '-', '–', ':', ', ', ' / ');
  fc.assert(
    fc.property(fc.tuple(loser, loser, loser), separator, ([first, second, third], gap) => {
      const sets = [
        { a: Math.max(21, first + 2), b: first },
        { a: second, b: Math.max(21, second + 2) },
        { a: Math.max(15, third + 2), b: third },
      ];
      const text = sets.flatMap(({ a, b }) => [a, b]).join(gap);
      expect(readScore(press(text))).toEqual({ sets, problem: null });
      expect(readScore(typeScore(BLANK, 0, text).sets)).toEqual({ sets, problem: null });
    }),
    { seed: 2115 },
  );
});

test('a score of 40 or more is finished by going back to its box', () => {
  expect(typeScore(typed('4- -'), 0, '4').nextBox).toBeNull();
  expect(typeScore(typed('4- -'), 0, '41')).toEqual({ sets: typed('41- -'), nextBox: 1 });
});

test('correcting one score changes no other, and keeps the focus', () => {
  expect(typeScore(typed('21-15 21-18'), 1, '159')).toEqual({ sets: typed('21-15 21-18'), nextBox: null });
  expect(typeScore(typed('21-15 21-18'), 1, '17')).toEqual({ sets: typed('21-17 21-18'), nextBox: null });
});

test('a long paste stops at nine sets', () => {
  expect(typeScore(BLANK, 0, '21-15 '.repeat(30)).sets).toHaveLength(9);
});
