import { expect, test } from 'vitest';

import { translators } from '@/lib/i18n/translator';

const { t, nameOf } = translators.en;
const greeting = (name) => t('home.greeting', { name });

test.each([
  ['a plain name is left alone', 'Zoë', 'Hi, Zoë'],
  ['a right-to-left name is set apart', 'محمد', 'Hi, \u2068محمد\u2069'],
  ['an override is dropped', '\u202eAna', 'Hi, Ana'],
  ['an isolate that a name leaves open is dropped', '\u2067Ana', 'Hi, Ana'],
  ['a name cannot end its own isolate', 'דנה\u2069 x', 'Hi, \u2068דנה x\u2069'],
])('%s', (_, name, sentence) => expect(greeting(name)).toBe(sentence));

test('a list of right-to-left names keeps its order', () => {
  const names = ['محمد', 'דנה'].map((displayName) => nameOf({ displayName }));
  expect(greeting(names.join(', '))).toBe('Hi, \u2068محمد\u2069, \u2068דנה\u2069');
});
