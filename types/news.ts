import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, line, pageInput, pageOf, paragraphs, queryFlag } from './fields';
import { personSchema } from './people';

export const PINNED_DAYS = 3;

export const newsFieldsInput = z.object({
  title: line(1, 100),
  body: paragraphs(1),
  imageId: idSchema.nullish().describe('An uploaded picture; null removes the picture'),
  urgent: z
    .boolean()
    .optional()
    .describe(`Pins it on Home for ${PINNED_DAYS} days, and mails whom no push reaches`),
});

export type NewsFields = z.output<typeof newsFieldsInput>;

const newsSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageId: z.string().nullable(),
  /** A path on the server's origin. Fetching it needs the bearer token. */
  imageUrl: z.string().nullable(),
  author: personSchema,
  publishedAt: instantSchema,
  urgent: z.boolean().describe('Whether it is pinned on Home now'),
  expiresAt: instantSchema.nullable().describe('When its pin comes off'),
});
export type NewsPost = z.infer<typeof newsSchema>;

const newsIdInput = z.object({ newsId: idSchema });

export const newsEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: "The club's news, newest first",
    access: 'member',
    input: pageInput.extend({ pinned: queryFlag.optional().describe('Only what is pinned on Home now') }),
    reply: pageOf(newsSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/news/:newsId',
    summary: 'One news post',
    access: 'member',
    input: newsIdInput,
    reply: newsSchema,
  }),
  post: endpoint({
    method: 'POST',
    path: '/news',
    summary: 'Post news and tell the members',
    access: 'admin',
    input: newsFieldsInput,
    reply: newsSchema,
    status: 201,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/news/:newsId',
    summary: 'Edit a news post',
    access: 'admin',
    input: newsFieldsInput.partial().extend(newsIdInput.shape),
    reply: newsSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/news/:newsId',
    summary: 'Delete a news post with its picture',
    access: 'admin',
    input: newsIdInput,
    reply: nothing,
  }),
};
