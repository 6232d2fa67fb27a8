import * as z from 'zod';

import { instantSchema, line } from './fields';
import { personSchema } from './people';

export const inviteLinkSchema = z.object({
  id: z.string(),
  /** The link is the web app's /join/{token}. */
  token: z.string(),
  createdBy: personSchema,
  /** Whether it lets people in without an admin's approval, as things stand. */
  approves: z.boolean(),
  uses: z.number(),
  expiresAt: instantSchema,
});
export type InviteLink = z.infer<typeof inviteLinkSchema>;

export const linkPreviewSchema = z.object({
  clubId: z.string(),
  clubName: z.string(),
  logoUrl: z.string().nullable(),
  state: z.enum(['open', 'expired', 'revoked']),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const tokenInput = z.object({ token: line(1, 100).toLowerCase() });
