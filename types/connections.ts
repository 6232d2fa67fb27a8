import * as z from 'zod';

import { idSchema } from './fields';
import { memberSchema } from './members';
import { levelSchema, personSchema } from './people';

export const connectionStatusSchema = z.enum(['sent', 'received', 'connected']);
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

export const connectionSchema = z.object({
  user: personSchema,
  status: connectionStatusSchema,
  level: levelSchema,
  rating: z.number(),
});
export type Connection = z.infer<typeof connectionSchema>;

export const suggestionSchema = connectionSchema.omit({ status: true }).extend({
  reason: z.enum(['playedTogether', 'mutualConnections', 'closeRating']),
  /** Games together, connections in common, or rating points apart. */
  count: z.number(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const memberProfileSchema = memberSchema.extend({
  connection: connectionStatusSchema.nullable(),
  /** Whether the caller blocked this member. A block in the other direction is never shown. */
  blocked: z.boolean(),
  invitable: z.boolean(),
  mutualConnections: z.array(personSchema),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const userIdInput = z.object({ userId: idSchema });
