import * as z from 'zod';

import { cancelBookingsInput } from './blocks';
import { COURTS_MAX } from './courts';
import { endpoint } from './endpoint';
import {
  daySchema,
  idSchema,
  instantInput,
  instantSchema,
  line,
  pageInput,
  pageOf,
  paragraphs,
  queryFlag,
} from './fields';
import { personSchema } from './people';
import { TEAM_SIZE_MAX } from './teams';

export const eventTypeSchema = z.enum(['tournament', 'camp', 'training']);
export type EventType = z.infer<typeof eventTypeSchema>;

export const eventFormatSchema = z.enum(['individual', 'team']);
export type EventFormat = z.infer<typeof eventFormatSchema>;

const eventStatusSchema = z.enum(['open', 'closed', 'cancelled']);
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

const eventSchema = eventSummarySchema.extend({
  description: z.string(),
  /** Registered and waitlisted entries, in the order they came. */
  registrations: z.array(entrySchema),
});
export type ClubEvent = z.infer<typeof eventSchema>;

/** Of a weekly event: this date, or this and the later ones. */
const eventScopeSchema = z.enum(['one', 'later']);
export type EventScope = z.infer<typeof eventScopeSchema>;

const eventIdInput = z.object({ eventId: idSchema });
const entryInput = eventIdInput.extend({
  teamId: idSchema.nullish(),
  userId: idSchema.optional().describe('For an admin: the member to put on the list, or take off it'),
});
const entryReply = z.object({ status: registrationStatusSchema });

export const eventEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Events that have yet to end, soonest first, or past ones, latest first',
    access: 'member',
    input: pageInput.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
      date: daySchema.optional().describe('Only those that touch this day'),
      seriesId: idSchema.optional().describe('Only the dates of this weekly event'),
      nextDateOnly: queryFlag.default(false).describe('Of each weekly event, only the date that comes next'),
    }),
    reply: pageOf(eventSummarySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/events/:eventId',
    summary: 'An event with its registrations',
    access: 'member',
    input: eventIdInput,
    reply: eventSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/events',
    summary:
      'Create an event, once or weekly; replies with the first. Without a deadline, registration runs until the start',
    access: 'admin',
    input: eventFieldsInput
      .partial()
      .required({ type: true, title: true, start: true, end: true, capacity: true })
      .extend({ weeklyUntil: daySchema.optional(), cancelBookings: cancelBookingsInput }),
    reply: eventSchema,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/events/:eventId',
    summary: 'Edit an event, close or reopen its registration, or cancel it',
    access: 'admin',
    input: eventFieldsInput
      .extend({ status: eventStatusSchema })
      .partial()
      .extend({
        ...eventIdInput.shape,
        scope: eventScopeSchema.default('one'),
        cancelBookings: cancelBookingsInput,
      }),
    reply: eventSchema,
  }),
  register: endpoint({
    method: 'POST',
    path: '/events/:eventId/register',
    summary: 'Register alone, or a team as its captain. A full event waitlists the entry',
    access: 'member',
    input: entryInput,
    reply: entryReply,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/events/:eventId/register',
    summary: 'Withdraw an entry. Its place goes to the first on the waitlist',
    access: 'member',
    input: entryInput,
    reply: entryReply,
  }),
};
