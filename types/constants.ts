// What the first screens read. Importing it from beside a schema would start zod before they are drawn.

export const LANGUAGES = ['en', 'es', 'it'] as const;
/** The first of these codes that the app speaks, or else English. */
export const languageAmong = (codes: readonly unknown[]) =>
  codes.map((code) => LANGUAGES.find((language) => language === code)).find(Boolean) ?? 'en';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;

export const PAGE_MAX = 200;
export const BOOK_AHEAD_DAYS_MAX = 3650;
export const PLAYERS_NEEDED = { min: 1, max: 7, usual: 3 } as const;

/** The stored name of a deleted account. The app shows it in the reader's language. */
export const FORMER_MEMBER = 'Former member';
export const isFormerMember = (person: { displayName: string }) => person.displayName === FORMER_MEMBER;
