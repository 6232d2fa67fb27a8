import * as z from 'zod';

import { idSchema, instantSchema, line, paragraphs } from './fields';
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

export const newsSchema = z.object({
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

export const newsIdInput = z.object({ newsId: idSchema });
