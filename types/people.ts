import * as z from 'zod';

import { failsWith, line } from './fields';

/** The stored name of a deleted account. The app shows it in the reader's language. */
export const FORMER_MEMBER = 'Former member';

const RESERVED_NAMES = [FORMER_MEMBER, 'Antiguo miembro', 'Ex membro'].map((name) => name.toLowerCase());

export const displayNameInput = line(2, 40).refine(
  (name) =>
    !RESERVED_NAMES.includes(
      name
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .toLowerCase(),
    ),
  failsWith('name_reserved'),
);

export const levelSchema = z.enum(['beginner', 'intermediate', 'advanced']);
export type Level = z.infer<typeof levelSchema>;

export const divisionSchema = z.enum(['women', 'men']);
export type Division = z.infer<typeof divisionSchema>;

export const languageSchema = z.enum(['en', 'es', 'it']);
export type Language = z.infer<typeof languageSchema>;

export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** A path on the server's origin. Fetching it needs the bearer token. */
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const isFormerMember = (person: Pick<Person, 'displayName'>) => person.displayName === FORMER_MEMBER;
