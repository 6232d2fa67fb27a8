import * as z from 'zod';

import { membershipStatusSchema, roleSchema } from './clubs';
import { instantSchema } from './fields';
import { levelSchema, personSchema } from './people';

export const memberSchema = z.object({
  user: personSchema,
  role: roleSchema,
  status: membershipStatusSchema,
  level: levelSchema,
  rating: z.number(),
  ratedMatches: z.number(),
  joinedAt: instantSchema.nullable(),
  /** Whose invite link led to a pending request. */
  invitedBy: personSchema.nullable(),
  /** Whether the caller is connected with this member. */
  connected: z.boolean(),
  /** For admins only: the words of a pending request, and an address that they may see. */
  note: z.string().nullish(),
  email: z.string().nullish(),
  emailUnproven: z.boolean().optional(),
});
export type Member = z.infer<typeof memberSchema>;

/** `recent` members have played within that many days, and `lapsed` ones have not. */
export const LAST_PLAY_DAYS = { recent: 30, lapsed: 90 };
