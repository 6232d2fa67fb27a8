import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, instantSchema, line, pageInput, pageOf, paragraphs } from './fields';
import { personSchema } from './people';

export const newsFieldsInput = z.object({
  title: line(1, 100),
  body: paragraphs(1),
  imageId: idSchema.nullish().describe('An uploaded picture; null removes the picture'),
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
});
export type NewsPost = z.infer<typeof newsSchema>;

const newsIdInput = z.object({ newsId: idSchema });

export const newsEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: "The club's news, newest first",
    access: 'member',
    input: pageInput,
    reply: pageOf(newsSchema),
    topics: ['news'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/news/:newsId',
    summary: 'One news post',
    access: 'member',
    input: newsIdInput,
    reply: newsSchema,
    topics: ['news'],
  }),
  post: endpoint({
    method: 'POST',
    path: '/news',
    summary: 'Post news and tell the members',
    access: 'admin',
    input: newsFieldsInput,
    reply: newsSchema,
    status: 201,
    topics: ['news', 'audit'],
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/news/:newsId',
    summary: 'Edit a news post',
    access: 'admin',
    input: newsFieldsInput.partial().extend(newsIdInput.shape),
    reply: newsSchema,
    topics: ['news', 'audit'],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/news/:newsId',
    summary: 'Delete a news post with its picture',
    access: 'admin',
    input: newsIdInput,
    reply: nothing,
    topics: ['news', 'audit'],
  }),
};
