import * as z from 'zod';

import { bookingSchema } from './bookings';
import { endpoint, nothing } from './endpoint';
import { idSchema, instantInput, instantSchema, pageInput, pageOf } from './fields';
import { invitationSchema } from './invitations';
import { matchFormatSchema } from './matches';
import { personSchema } from './people';

const summarySchema = z.object({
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

const agreedMatchSchema = summarySchema.extend({
  /** Each invitee's latest. Empty for a member who neither plays nor was asked. */
  invitations: z.array(invitationSchema),
});
export type AgreedMatch = z.infer<typeof agreedMatchSchema>;

const agreedMatchIdInput = z.object({ agreedMatchId: idSchema });

export const agreedMatchEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/agreed-matches',
    summary: 'The coming matches that the caller is in, soonest first',
    access: 'member',
    input: pageInput,
    reply: pageOf(summarySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/agreed-matches/:agreedMatchId',
    summary: 'An agreed match, with its time, court, players and invitations',
    access: 'member',
    input: agreedMatchIdInput,
    reply: agreedMatchSchema,
  }),
  chooseTime: endpoint({
    method: 'POST',
    path: '/agreed-matches/:agreedMatchId/time',
    summary: 'Fix one of the offered times, as the organiser',
    access: 'member',
    input: agreedMatchIdInput.extend({ start: instantInput }),
    reply: agreedMatchSchema,
  }),
  giveCourt: endpoint({
    method: 'POST',
    path: '/agreed-matches/:agreedMatchId/court',
    summary: 'Give the match a booking of your own, as one of its players',
    access: 'member',
    input: agreedMatchIdInput.extend({ bookingId: idSchema }),
    reply: agreedMatchSchema,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/agreed-matches/:agreedMatchId/leave',
    summary: 'Drop out. The match goes on for the others',
    access: 'member',
    input: agreedMatchIdInput,
    reply: nothing,
  }),
};
