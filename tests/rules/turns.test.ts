import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { inBatches, inTurns } from '@/server/lib/platform/turns';

test('work on one key waits its turn, also after a failure, and holds up no other key', async () => {
  const inTurn = inTurns(2);
  const started: string[] = [];
  const failNext: (() => void)[] = [];
  const begin = (name: string) =>
    inTurn(name[0], () => new Promise((_, fail) => (started.push(name), failNext.push(fail)))).catch(
      () => {},
    );

  for (const name of ['a1', 'a2', 'a3', 'a4', 'b1']) void begin(name);
  expect(started).toEqual(['a1', 'a2', 'b1']);
  failNext[0]();
  await nextTurn();
  expect(started).toEqual(['a1', 'a2', 'b1', 'a3']);
});

test('a rush of calls is served in batches, and a batch that fails fails only its own', async () => {
  const batches: number[][] = [];
  const double = inBatches(3, async (numbers: number[]) => {
    if (batches.push(numbers) === 2) throw new Error('Away');
    return numbers.map((number) => number * 2);
  });

  const results = await Promise.all([1, 2, 3, 4, 5, 6].map((number) => double(number).catch(() => 'failed')));

  expect(batches).toEqual([[1], [2, 3, 4], [5, 6]]);
  expect(results).toEqual([2, 'failed', 'failed', 'failed', 10, 12]);
});
