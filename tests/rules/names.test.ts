import { expect, test } from 'vitest';

import { linesOfWholeWords } from '@/components/grid/wholeWords';
import { shortNamesOf } from '@/components/people/shortNames';

test('players are called by as little of their names as tells them apart', () => {
  const names = ['Ana Mori', 'Pau de la Cruz', 'Pau Serra', 'Zoë Galli', 'Zoë Gómez', 'Zoë'];
  const people = names.map((displayName) => ({ id: displayName, displayName, photoUrl: null }));
  const shortName = shortNamesOf(people, ({ displayName }) => displayName);
  expect(names.map(shortName)).toEqual(['Ana', 'Pau C.', 'Pau S.', 'Zoë Galli', 'Zoë Gómez', 'Zoë']);
});

test.each([
  ['Ana Mori', 3, ['Ana Mori']],
  ['Massimiliano Papadopoulos', 3, ['Massimiliano', 'Papadopoulos']],
  ['Serve and receive clinic for juniors', 2, ['Serve and', 'receive clinic for juniors']],
  ['2 places left', 1, ['2 places left']],
])('a cell breaks “%s” between words only', (text, maxLines, lines) => {
  expect(linesOfWholeWords(text, maxLines, 64, 12)).toEqual(lines);
});
