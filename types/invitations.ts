import * as z from 'zod';

import { idSchema, instantInput, instantSchema, line } from './fields';
import { matchFormatSchema } from './matches';
import { personSchema } from './people';

export const INVITEES_MAX = 20;
export const NOTE_MAX = 200;
export const OFFERED_TIMES_MAX = 4;

const kindSchema = z.enum(['session', 'match']);
export const statusSchema = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'expired']);

export const invitationSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  status: statusSchema,
  from: personSchema,
  to: personSchema,
  /** Null for a session. */
  format: matchFormatSchema.nullable(),
  /** Null for a session that is not a match's booking. */
  agreedMatchId: z.string().nullable(),
  /** While times are on offer, the first that is still to come. */
  start: instantSchema,
  /** Empty once the time is fixed. `suits` is the invitee's tick. */
  offeredTimes: z.array(z.object({ start: instantSchema, suits: z.boolean() })),
  /** This, `bookingId` and `courtName` are null while a match has no court. */
  end: instantSchema.nullable(),
  bookingId: z.string().nullable(),
  courtName: z.string().nullable(),
  note: z.string(),
  /** Who plays so far: the booking's owner and players, or those who are in the match. */
  players: z.array(personSchema),
  /** Whether every place is taken. */
  full: z.boolean(),
  /** The place in line, from 1, of a pending invitation that was accepted too late. */
  standby: z.number().nullable(),
  nudged: z.boolean(),
  /** The result that was recorded for it. */
  matchId: z.string().nullable(),
  createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const timesInput = z.array(instantInput).min(1).max(OFFERED_TIMES_MAX);

export const occasionInput = z.object({
  kind: kindSchema,
  bookingId: idSchema.optional(),
  agreedMatchId: idSchema.optional().describe('To ask more players to a match that the caller is in'),
  proposedAt: instantInput.optional().describe('For a match without a booking'),
  proposedTimes: timesInput.optional().describe('In place of `proposedAt`: times for the invitees to tick'),
  format: matchFormatSchema.optional().describe('For a match. A new one is doubles by default'),
  note: line(0, NOTE_MAX).default(''),
});
export type OccasionInput = z.output<typeof occasionInput>;

export const invitationIdInput = z.object({ invitationId: idSchema });
