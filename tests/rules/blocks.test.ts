import { expect, test } from 'vitest';

import { runningClosure } from '@/lib/rules/blocks';

const now = new Date('2027-03-01T09:30:00.000Z');
const hour = { start: '2027-03-01T09:00:00.000Z', end: '2027-03-01T10:00:00.000Z', nextBlockId: 'block' };

test.each([
  ['every court, by an admin who reads Spanish', 'Lluvia', ['A', 'B'], 2, true],
  ['the only court', 'Rain', ['A'], 1, true],
  ['one court of two', 'Rain', ['A'], 2, false],
  ['every court, for another reason', 'Training', ['A', 'B'], 2, false],
])('whether a block of %s is a closure for rain', (_case, reason, courtNames, courtCount, expected) => {
  const closure = runningClosure(
    [{ ...hour, reason, courtNames }],
    { reasons: ['Rain', 'Lluvia'], courtCount },
    now,
  );
  expect(closure !== null).toBe(expected);
});
