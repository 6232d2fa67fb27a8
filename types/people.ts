import * as z from 'zod';

import { foldForSearch } from '@/lib/rules/search';

import { FORMER_MEMBER, LANGUAGES, LEVELS } from './constants';
import { failsWith, line } from './fields';

const lettersOf = (name: string) => foldForSearch(name).replace(/[\s\u115f\u1160\u2800]/g, '');
const RESERVED_NAMES = [FORMER_MEMBER, 'Antiguo miembro', 'Ex membro'].map(lettersOf);

export const displayNameInput = line(2, 40).refine(
  (name) => !RESERVED_NAMES.includes(lettersOf(name)),
  failsWith('name_reserved'),
);

const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@([^@]+\.[^@]+)$/;
const DOMAIN_PART = /^(?!-|.*-$)[\p{L}\p{M}\d-]{1,63}$/u;

const isAddress = (text: string) =>
  ADDRESS.exec(text)?.[1]
    ?.split('.')
    .every((part) => DOMAIN_PART.test(part));

/** An address as it is typed or pasted. The server stores an accented domain in its ASCII spelling. */
export const emailInput = z
  .string()
  .overwrite((typed) =>
    typed
      .replace(/\p{Cf}/gu, '')
      .normalize('NFKC')
      .trim()
      .toLowerCase(),
  )
  .min(1, 'required')
  .max(254)
  .refine(isAddress, failsWith('bad_email'));

/** No mail reaches an address with a stray dot, but an account that already has one must still sign in. */
export const newEmailInput = emailInput.refine((email) => !/^\.|\.[.@]/.test(email), failsWith('email_dots'));

export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const divisionSchema = z.enum(['women', 'men']);
export type Division = z.infer<typeof divisionSchema>;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** A path on the server's origin. Fetching it needs the bearer token. */
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;
