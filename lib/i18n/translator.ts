import { I18n } from 'i18n-js';

import type { Problem } from '@/types/errors';
import { isFormerMember, type Language, type Person } from '@/types/people';

import { en } from './en';
import { es } from './es';
import { isolated } from './isolated';
import { it } from './it';
import { usualReason } from './usualReasons';

type Plural = { one: string; other: string };

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeysOf<typeof en>;
export type Translate = (key: TextKey, values?: Record<string, unknown>) => string;

const i18n = new I18n();
// The constructor would copy every text at each start. With getters, the web app loads only the language in use.
i18n.translations = {
  get en() {
    return en;
  },
  get es() {
    return es;
  },
  get it() {
    return it;
  },
};
// One pass, so that a name which looks like a placeholder stays as it was typed.
i18n.interpolate = (_, text, values) =>
  text.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => isolated(String(values[name] ?? '')));

function translatorFor(language: Language) {
  const t: Translate = (key, values) => i18n.t(key, { ...values, locale: language });
  return {
    language,
    t,
    explain: ({ code, params }: Problem) => t(`errors.${code}`, params),
    /** A person who is missing from a reply has deleted their account too. */
    nameOf: (person: Pick<Person, 'displayName'> | null | undefined) =>
      !person || isFormerMember(person) ? t('common.formerMember') : isolated(person.displayName),
    /** A reason that an admin typed stays as it is, and one that they picked is in the reader's language. */
    reasonOf(text: string) {
      const key = usualReason(text);
      return key ? t(`courtAdmin.blocks.reasons.${key}`) : text;
    },
  };
}

export const translators = { en: translatorFor('en'), es: translatorFor('es'), it: translatorFor('it') };
export type Translator = (typeof translators)[Language];
