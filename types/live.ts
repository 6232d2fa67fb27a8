import * as z from 'zod';

import { notificationSchema } from './notifications';
import { rankingChangedSchema } from './rankingEvents';
import { slotChangedSchema } from './slotEvents';
import { dataChangedSchema } from './topics';

export const liveEventSchema = z.discriminatedUnion('type', [
  /** `quietMs` is how long the server has had nothing to tell this listener, so newer reads need no repeat. */
  z.object({ type: z.literal('ready'), quietMs: z.number().optional() }),
  z.object({ type: z.literal('pong') }),
  /** The server may have missed events, so everything on screen needs a refetch. */
  z.object({ type: z.literal('resync') }),
  dataChangedSchema,
  z.object({ type: z.literal('notification.created'), notification: notificationSchema }),
  slotChangedSchema,
  rankingChangedSchema,
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

/** Why the server closed a socket. */
export const closeCodes = { signedOut: 4401, notAMember: 4403, tooSlow: 4408, tooMany: 4429 } as const;
