import * as z from 'zod';

import { notificationSchema } from './notifications';
import { rankingChangedSchema } from './rankingEvents';
import { slotChangedSchema } from './slotEvents';
import { topicSchema } from './topics';

export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  /** The server may have missed events, so everything on screen needs a refetch. */
  z.object({ type: z.literal('resync') }),
  z.object({ type: z.literal('data.changed'), topics: z.array(topicSchema) }),
  z.object({ type: z.literal('notification.created'), notification: notificationSchema }),
  slotChangedSchema,
  rankingChangedSchema,
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

/** Why the server closed a socket. */
export const closeCodes = { signedOut: 4401, notAMember: 4403, tooSlow: 4408, tooMany: 4429 } as const;
