import * as z from 'zod';

import { COURTS_MAX } from './courts';
import { idSchema, instantInput, instantSchema, line, paragraphs } from './fields';
import { personSchema } from './people';
import { TEAM_SIZE_MAX } from './teams';

export const eventTypeSchema = z.enum(['tournament', 'camp', 'training']);
export type EventType = z.infer<typeof eventTypeSchema>;

export const eventFormatSchema = z.enum(['individual', 'team']);
export type EventFormat = z.infer<typeof eventFormatSchema>;

export const eventStatusSchema = z.enum(['open', 'closed', 'cancelled']);
export type EventStatus = z.infer<typeof eventStatusSchema>;

const registrationStatusSchema = z.enum(['registered', 'waitlisted', 'withdrawn']);
export type RegistrationStatus = z.infer<typeof registrationStatusSchema>;

export const eventFieldsInput = z.object({
  type: eventTypeSchema,
  title: line(1, 100),
  description: paragraphs(),
  place: line(0, 200),
  feeNote: line(0, 200),
  start: instantInput,
  end: instantInput,
  capacity: z.int().min(1).max(2000).describe('Entries, so teams in a team event'),
  format: eventFormatSchema,
  teamSize: z.int().min(1).max(TEAM_SIZE_MAX).nullable(),
  registrationDeadline: instantInput,
  courtIds: z
    .array(idSchema)
    .max(COURTS_MAX)
    .overwrite((ids) => [...new Set(ids)])
    .describe('The courts that are blocked for its time'),
});
export type EventFields = z.output<typeof eventFieldsInput>;

const entryTeamSchema = z.object({ id: z.string(), name: z.string(), captainId: z.string() }).nullable();

const myRegistrationSchema = z.object({
  status: registrationStatusSchema,
  team: entryTeamSchema,
  /** 1 for the next to be promoted; null for an entry that has its place. */
  waitlistPosition: z.number().nullable(),
  /** When the entry got its place from the waitlist. */
  promotedAt: instantSchema.nullable(),
});
export type MyRegistration = z.infer<typeof myRegistrationSchema>;

export const eventSummarySchema = eventFieldsInput.omit({ description: true }).extend({
  id: z.string(),
  clubId: z.string(),
  title: z.string(),
  place: z.string(),
  feeNote: z.string(),
  start: instantSchema,
  end: instantSchema,
  registrationDeadline: instantSchema,
  status: eventStatusSchema,
  courtIds: z.array(z.string()),
  courtNames: z.array(z.string()),
  /** Shared by the dates of a weekly event. */
  seriesId: z.string().nullable(),
  registeredCount: z.number(),
  waitlistedCount: z.number(),
  /** The caller's entry, alone or in a team's line-up. Null once it is withdrawn. */
  myRegistration: myRegistrationSchema.nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const entrySchema = z.object({
  id: z.string(),
  status: registrationStatusSchema,
  team: entryTeamSchema,
  players: z.array(personSchema),
});
export type EventEntry = z.infer<typeof entrySchema>;

export const eventSchema = eventSummarySchema.extend({
  description: z.string(),
  /** Registered and waitlisted entries, in the order they came. */
  registrations: z.array(entrySchema),
});
export type ClubEvent = z.infer<typeof eventSchema>;

/** Of a weekly event: this date, or this and the later ones. */
export const eventScopeSchema = z.enum(['one', 'later']);
export type EventScope = z.infer<typeof eventScopeSchema>;

export const eventIdInput = z.object({ eventId: idSchema });
export const entryInput = eventIdInput.extend({
  teamId: idSchema.nullish(),
  userId: idSchema.optional().describe('For an admin: the member to put on the list, or take off it'),
});
export const entryReply = z.object({ status: registrationStatusSchema });
