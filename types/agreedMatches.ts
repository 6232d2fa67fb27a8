import * as z from 'zod';

import { bookingSchema } from './bookings';
import { idSchema, instantSchema } from './fields';
import { invitationSchema } from './invitations';
import { matchFormatSchema } from './matches';
import { personSchema } from './people';

export const summarySchema = z.object({
  id: z.string(),
  format: matchFormatSchema,
  /** While times are on offer, the first that is still to come. */
  start: instantSchema,
  /** Empty once the time is fixed. */
  offeredTimes: z.array(instantSchema),
  bookingId: z.string().nullable(),
  booking: bookingSchema.nullable(),
  /** The booking's owner, or else the organiser, comes first. */
  players: z.array(personSchema),
  placesLeft: z.number(),
  /** Its booking was cancelled, or its last player left. */
  calledOff: z.boolean(),
});

export const agreedMatchSchema = summarySchema.extend({
  /** Each invitee's latest. Empty for a member who neither plays nor was asked. */
  invitations: z.array(invitationSchema),
});
export type AgreedMatch = z.infer<typeof agreedMatchSchema>;

export const agreedMatchIdInput = z.object({ agreedMatchId: idSchema });
