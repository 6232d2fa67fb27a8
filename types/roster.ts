import * as z from 'zod';

import { instantSchema } from './fields';
import { levelSchema } from './people';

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

export const rosterPreviewSchema = z.object({
  rows: z.array(rosterRowSchema),
  columns: columnsSchema,
  /** A name for each column: its header, or its first value. */
  headers: z.array(z.string()),
});
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export const rosterEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  joined: z.boolean(),
  mail: z.enum(['none', 'queued', 'sent', 'reminded']),
  expiresAt: instantSchema,
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const offerSchema = z.object({
  clubId: z.string(),
  clubName: z.string(),
  logoUrl: z.string().nullable(),
});

export const welcomeSchema = offerSchema.extend({
  name: z.string(),
  email: z.string(),
  /** `open` signs in by itself, `hasAccount` needs a sign-in first, and `used` has done its work. */
  state: z.enum(['open', 'hasAccount', 'used']),
  /** Whether accepting creates an account, and so takes a name. */
  isNew: z.boolean(),
});
export type Welcome = z.infer<typeof welcomeSchema>;

export const tokenInput = z.object({ token: z.string().max(100) });
const columnInput = z.union([z.literal('none'), z.coerce.number<number>().int().min(0).max(1000)]);

export const chosenColumnsInput = z
  .object({
    name: columnInput,
    lastName: columnInput,
    email: columnInput,
    level: columnInput,
    rating: columnInput,
  })
  .partial();
export type ChosenColumns = z.output<typeof chosenColumnsInput>;
