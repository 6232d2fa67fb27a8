import { z } from 'zod';

import { provenSignInSchema } from '../account';
import { endpoint } from '../endpoint';
import { idSchema, nothing, pageInput, pageOf, searchText } from '../fields';
import { displayNameInput, languageSchema, levelSchema, newEmailInput } from '../people';
import {
  chosenColumnsInput,
  offerSchema,
  ratingInput,
  ROSTER,
  rosterEntrySchema,
  rosterPreviewSchema,
  tokenInput,
  welcomeSchema,
} from '../roster';

export const rosterEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/roster/preview',
    summary:
      'Read a CSV or XLSX file, which is the body, and store nothing. The query may name a column for a field: `?email=2&level=none`',
    access: 'admin',
    input: () => chosenColumnsInput,
    reply: () => rosterPreviewSchema,
  }),
  add: endpoint({
    method: 'POST',
    path: '/roster',
    summary: 'List people to let in. Addresses that are listed or in already are passed over',
    access: 'admin',
    input: () =>
      z.object({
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
    reply: () => z.object({ added: z.number() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/roster',
    summary: 'The roster by name: those who are still waited for, or those who are in',
    access: 'admin',
    input: () =>
      pageInput.extend({
        q: searchText.default(''),
        show: z.enum(['waiting', 'joined']).default('waiting'),
      }),
    reply: () => pageOf(rosterEntrySchema),
  }),
  progress: endpoint({
    method: 'GET',
    path: '/roster/progress',
    summary: 'How many are in, are waited for, have a mail on its way, and can still be mailed',
    access: 'admin',
    input: () => nothing,
    reply: () =>
      z.object({ joined: z.number(), waiting: z.number(), queued: z.number(), remindable: z.number() }),
  }),
  remind: endpoint({
    method: 'POST',
    path: '/roster/remind',
    summary: 'Mail one entry, or everyone who is waited for, unless they have had their reminder',
    access: 'admin',
    input: () => z.object({ entryId: idSchema.optional() }),
    reply: () => z.object({ reminded: z.number() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/roster/:entryId',
    summary: 'Take an entry off the roster. Someone who is in stays a member',
    access: 'admin',
    input: () => z.object({ entryId: idSchema }),
    reply: () => nothing,
  }),
  offers: endpoint({
    method: 'GET',
    path: '/me/roster-offers',
    summary: "The clubs that list the user's proven address, and let them in as soon as they ask",
    access: 'user',
    input: () => nothing,
    reply: () => z.object({ clubs: z.array(offerSchema) }),
  }),
  welcome: endpoint({
    method: 'GET',
    path: '/roster-links/:token',
    summary: "What the link in a roster's mail offers. It changes nothing",
    access: 'public',
    input: () => tokenInput,
    reply: () => welcomeSchema,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/roster-links/:token/accept',
    summary: 'Prove the address, sign in and join, for an address that no account has proven yet',
    access: 'public',
    input: () =>
      tokenInput.extend({
        displayName: displayNameInput.optional(),
        language: languageSchema.optional(),
      }),
    reply: () => provenSignInSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/roster-links/:token/join',
    summary: 'Prove the address and join, as the signed-in holder of that address',
    access: 'user',
    input: () => tokenInput,
    reply: () => z.object({ clubId: z.string() }),
  }),
  refusalPage: endpoint({
    method: 'GET',
    path: '/roster-refusals/:token',
    summary: 'A page with a button that refuses all roster mail',
    access: 'public',
    input: () => tokenInput,
    reply: () => nothing,
  }),
  refuse: endpoint({
    method: 'POST',
    path: '/roster-refusals/:token',
    summary: 'Refuse all roster mail to an address, with one click from a mail program',
    access: 'public',
    input: () => tokenInput,
    reply: () => nothing,
  }),
};
