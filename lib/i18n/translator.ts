import { I18n } from 'i18n-js';

import { isFormerMember } from '@/types/constants';
import type { Problem } from '@/types/errors';
import type { Language, Person } from '@/types/people';

import { catalogues } from './catalogues';
import type { en } from './en';
import { isolated } from './isolated';
import { usualReason, usualReasons } from './usualReasons';

type Plural = { one: string; other: string };

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<typeof en>;
export type Translate = (key: TextKey, values?: Record<string, unknown>) => string;

const i18n = new I18n();
// The constructor would copy every text at each start.
i18n.translations = catalogues;
// One pass, so that a name which looks like a placeholder stays as it was typed.
i18n.interpolate = (_, text, values) =>
  text.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => isolated(String(values[name] ?? '')));

function translatorFor(language: Language) {
  const t: Translate = (key, values) => i18n.t(key, { ...values, locale: language });
  return {
    language,
    t,
    reasons: usualReasons[language],
    explain: ({ code, params }: Problem) => t(`errors.${code}`, params),
    /** A person who is missing from a reply has deleted their account too. */
    nameOf: (person: Pick<Person, 'displayName'> | null | undefined) =>
      !person || isFormerMember(person) ? t('common.formerMember') : isolated(person.displayName),
    /** A reason that an admin typed stays as it is, and one that they picked is in the reader's language. */
    reasonOf(text: string) {
      const key = usualReason(text);
      return key ? usualReasons[language][key] : text;
    },
  };
}

export const translators = { en: translatorFor('en'), es: translatorFor('es'), it: translatorFor('it') };
export type Translator = (typeof translators)[Language];
