// What the first screens read. Importing it from beside a schema would start zod before they are drawn.

export const LANGUAGES = ['en', 'es', 'it'] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;

export const PAGE_MAX = 200;
export const BOOK_AHEAD_DAYS_MAX = 3650;
export const PLAYERS_NEEDED = { min: 1, max: 7, usual: 3 } as const;

/** The stored name of a deleted account. The app shows it in the reader's language. */
export const FORMER_MEMBER = 'Former member';
export const isFormerMember = (person: { displayName: string }) => person.displayName === FORMER_MEMBER;
