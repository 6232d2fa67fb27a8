import * as z from 'zod';

import { provenSignInSchema } from './account';
import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, pageInput, pageOf, searchText } from './fields';
import { displayNameInput, languageSchema, levelSchema, newEmailInput } from './people';

export const ROSTER = {
  fileMegabytes: 2,
  fileRows: 5000,
  waitingEntries: 10_000,
  days: 90,
  mailsPerDay: 500,
  /** The invitation and one reminder. */
  mailsPerEntry: 2,
  lowestRating: 100,
  highestRating: 4000,
};

export const ratingInput = z.int().min(ROSTER.lowestRating).max(ROSTER.highestRating);

export const rosterFieldSchema = z.enum(['name', 'lastName', 'email', 'level', 'rating']);
export type RosterField = z.infer<typeof rosterFieldSchema>;

/** The column of each field, counted from 0, or null when there is none. */
const columnsSchema = z.record(rosterFieldSchema, z.number().nullable());
export type RosterColumns = z.infer<typeof columnsSchema>;

const rosterRowSchema = z.object({
  /** Its number in the file, from 1. */
  row: z.number(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  level: levelSchema.nullable(),
  rating: z.number().nullable(),
  problem: z
    .enum([
      'no_email',
      'bad_email',
      'no_name',
      'bad_name',
      'bad_level',
      'bad_rating',
      'shared_email',
      'already_member',
      'already_listed',
    ])
    .nullable(),
  /** The cell that could not be read, or the number of the earlier row that has the same address. */
  cause: z.string().nullable(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

const rosterPreviewSchema = z.object({
  rows: z.array(rosterRowSchema),
  columns: columnsSchema,
  /** A name for each column: its header, or its first value. */
  headers: z.array(z.string()),
});
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

const rosterEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  joined: z.boolean(),
  mail: z.enum(['none', 'queued', 'sent', 'reminded']),
  expiresAt: instantSchema,
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

const offerSchema = z.object({ clubId: z.string(), clubName: z.string(), logoUrl: z.string().nullable() });

const welcomeSchema = offerSchema.extend({
  name: z.string(),
  email: z.string(),
  /** `open` signs in by itself, `hasAccount` needs a sign-in first, and `used` has done its work. */
  state: z.enum(['open', 'hasAccount', 'used']),
  /** Whether accepting creates an account, and so takes a name. */
  isNew: z.boolean(),
});
export type Welcome = z.infer<typeof welcomeSchema>;

const tokenInput = z.object({ token: z.string().max(100) });
const columnInput = z.union([z.literal('none'), z.coerce.number<number>().int().min(0).max(1000)]);

const chosenColumnsInput = z
  .object({
    name: columnInput,
    lastName: columnInput,
    email: columnInput,
    level: columnInput,
    rating: columnInput,
  })
  .partial();
export type ChosenColumns = z.output<typeof chosenColumnsInput>;

export const rosterEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/roster/preview',
    summary:
      'Read a CSV or XLSX file, which is the body, and store nothing. The query may name a column for a field: `?email=2&level=none`',
    access: 'admin',
    input: chosenColumnsInput,
    reply: rosterPreviewSchema,
  }),
  add: endpoint({
    method: 'POST',
    path: '/roster',
    summary: 'List people to let in. Addresses that are listed or in already are passed over',
    access: 'admin',
    input: z.object({
      rows: z
        .array(
          z.object({
            name: displayNameInput,
            email: newEmailInput,
            level: levelSchema.nullish(),
            rating: ratingInput.nullish(),
          }),
        )
        .min(1)
        .max(ROSTER.fileRows),
      mail: z.boolean().default(true),
    }),
    reply: z.object({ added: z.number() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/roster',
    summary: 'The roster by name: those who are still waited for, or those who are in',
    access: 'admin',
    input: pageInput.extend({
      q: searchText.default(''),
      show: z.enum(['waiting', 'joined']).default('waiting'),
    }),
    reply: pageOf(rosterEntrySchema),
  }),
  progress: endpoint({
    method: 'GET',
    path: '/roster/progress',
    summary: 'How many are in, are waited for, have a mail on its way, and can still be mailed',
    access: 'admin',
    input: nothing,
    reply: z.object({ joined: z.number(), waiting: z.number(), queued: z.number(), remindable: z.number() }),
  }),
  remind: endpoint({
    method: 'POST',
    path: '/roster/remind',
    summary: 'Mail one entry, or everyone who is waited for, unless they have had their reminder',
    access: 'admin',
    input: z.object({ entryId: idSchema.optional() }),
    reply: z.object({ reminded: z.number() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/roster/:entryId',
    summary: 'Take an entry off the roster. Someone who is in stays a member',
    access: 'admin',
    input: z.object({ entryId: idSchema }),
    reply: nothing,
  }),
  offers: endpoint({
    method: 'GET',
    path: '/me/roster-offers',
    summary: "The clubs that list the user's proven address, and let them in as soon as they ask",
    access: 'user',
    input: nothing,
    reply: z.object({ clubs: z.array(offerSchema) }),
  }),
  welcome: endpoint({
    method: 'GET',
    path: '/roster-links/:token',
    summary: "What the link in a roster's mail offers. It changes nothing",
    access: 'public',
    input: tokenInput,
    reply: welcomeSchema,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/roster-links/:token/accept',
    summary: 'Prove the address, sign in and join, for an address that no account has proven yet',
    access: 'public',
    input: tokenInput.extend({
      displayName: displayNameInput.optional(),
      language: languageSchema.optional(),
    }),
    reply: provenSignInSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/roster-links/:token/join',
    summary: 'Prove the address and join, as the signed-in holder of that address',
    access: 'user',
    input: tokenInput,
    reply: z.object({ clubId: z.string() }),
  }),
  refusalPage: endpoint({
    method: 'GET',
    path: '/roster-refusals/:token',
    summary: 'A page with a button that refuses all roster mail',
    access: 'public',
    input: tokenInput,
    reply: nothing,
  }),
  refuse: endpoint({
    method: 'POST',
    path: '/roster-refusals/:token',
    summary: 'Refuse all roster mail to an address, with one click from a mail program',
    access: 'public',
    input: tokenInput,
    reply: nothing,
  }),
};
