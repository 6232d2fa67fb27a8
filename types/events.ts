import * as z from 'zod';

import { endpoint } from './endpoint';
import { idSchema, instantInput, instantSchema, line, pageInput, pageOf, paragraphs } from './fields';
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
  start: instantSchema,
  end: instantSchema,
  registrationDeadline: instantSchema,
  status: eventStatusSchema,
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

const eventIdInput = z.object({ eventId: idSchema });
const entryInput = eventIdInput.extend({ teamId: idSchema.nullish() });
const entryReply = z.object({ status: registrationStatusSchema });

export const eventEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Events that have yet to end, soonest first, or past ones, latest first',
    access: 'member',
    input: pageInput.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming'),
    }),
    reply: pageOf(eventSummarySchema),
    topics: ['events'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/events/:eventId',
    summary: 'An event with its registrations',
    access: 'member',
    input: eventIdInput,
    reply: eventSchema,
    topics: ['events'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/events',
    summary: 'Create an event. Without a deadline, registration runs until the start',
    access: 'admin',
    input: eventFieldsInput
      .partial()
      .required({ type: true, title: true, start: true, end: true, capacity: true }),
    reply: eventSchema,
    status: 201,
    topics: ['events', 'audit'],
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/events/:eventId',
    summary: 'Edit an event, close or reopen its registration, or cancel it',
    access: 'admin',
    input: eventFieldsInput.extend({ status: eventStatusSchema }).partial().extend(eventIdInput.shape),
    reply: eventSchema,
    topics: ['events', 'audit'],
  }),
  register: endpoint({
    method: 'POST',
    path: '/events/:eventId/register',
    summary: 'Register alone, or a team as its captain. A full event waitlists the entry',
    access: 'member',
    input: entryInput,
    reply: entryReply,
    topics: ['events'],
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/events/:eventId/register',
    summary: 'Withdraw an entry. Its place goes to the first on the waitlist',
    access: 'member',
    input: entryInput,
    reply: entryReply,
    topics: ['events'],
  }),
};
