import { describe, expect, test } from 'vitest';

import { en } from '@/lib/i18n/en';
import { es } from '@/lib/i18n/es';
import { it } from '@/lib/i18n/it';
import { timeFormats } from '@/lib/i18n/timeFormats';
import { translators } from '@/lib/i18n/translator';
import { FORMER_MEMBER } from '@/types/constants';
import { displayNameInput } from '@/types/people';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** The placeholders of every text. A singular may spell its one out. */
const placeholdersIn = (texts: object) =>
  Object.fromEntries(
    flatten(texts).map(([key, text]) => [
      key,
      [...new Set(text.match(/%\{\w+\}/g))]
        .filter((name) => !(key.endsWith('.one') && name === '%{count}'))
        .sort(),
    ]),
  );

describe.each([
  ['en', en],
  ['es', es],
  ['it', it],
] as const)('the texts in %s', (language, texts) => {
  const { t, nameOf } = translators[language];

  test('have the keys and placeholders of the English ones', () => {
    expect(placeholdersIn(texts)).toEqual(placeholdersIn(en));
  });

  test('can each be found by its key, and none is empty', () => {
    const lost = flatten(texts).filter(([key]) => /^\[missing|^\s*$/.test(t(key as any, { count: 2 })));
    expect(lost).toEqual([]);
  });

  test('name a deleted account in words that nobody can take as their name', () => {
    const shown = nameOf({ displayName: FORMER_MEMBER });
    expect(shown).toBe(texts.common.formerMember);
    expect(displayNameInput.safeParse(shown).success).toBe(false);
  });
});

test('a count chooses the singular or the plural', () => {
  expect(translators.es.t('admin.waiting', { count: 1 })).toBe('1 asunto pendiente');
  expect(translators.es.t('admin.waiting', { count: 3 })).toBe('3 asuntos pendientes');
});

test('a name stays as typed, even when it looks like a placeholder', () => {
  expect(translators.en.t('home.greeting', { name: '$& %{name}' })).toBe('Hi, $& %{name}');
});

test('a problem is explained with its values', () => {
  expect(translators.it.explain({ code: 'too_short', params: { min: 8 } })).toBe('Usa almeno 8 caratteri');
});

describe('dates and times', () => {
  const berlin = timeFormats('Europe/Berlin', 'en', '2027-03-01');

  test("follow the club's clock and calendar", () => {
    expect(berlin.dayTime('2027-03-01T23:30:00.000Z')).toBe('Tomorrow, 00:30');
    expect(timeFormats('America/Lima', 'es', '2027-03-01').dayTime('2027-03-01T23:30:00.000Z')).toBe(
      'Hoy, 18:30',
    );
  });

  test('show the year only when it is another one', () => {
    expect(berlin.date('2027-03-06')).toBe('Sat 6 Mar');
    expect(berlin.date('2026-12-31')).toBe('Thu 31 Dec 2026');
  });

  test('keep a range that ends at midnight on its own day', () => {
    expect(berlin.span('2027-03-01T21:00:00.000Z', '2027-03-01T23:00:00.000Z')).toBe('Today, 22:00–24:00');
    expect(berlin.span('2027-03-01T21:00:00.000Z', '2027-03-03T09:00:00.000Z')).toBe(
      'Today, 22:00 – Wed 3 Mar, 10:00',
    );
  });

  test('write a length in hours and minutes', () => {
    expect([30, 60, 90].map(berlin.duration)).toEqual(['30 min', '1 h', '1 h 30 min']);
  });
});
