import { z } from 'zod';

import { cancelBookingsInput } from '../blocks';
import { endpoint } from '../endpoint';
import {
  entryInput,
  entryReply,
  eventFieldsInput,
  eventIdInput,
  eventSchema,
  eventScopeSchema,
  eventStatusSchema,
  eventSummarySchema,
} from '../events';
import { daySchema, idSchema, pageInput, pageOf, queryFlag } from '../fields';

export const eventEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Events that have yet to end, soonest first, or past ones, latest first',
    access: 'member',
    input: () =>
      pageInput.extend({
        when: z.enum(['upcoming', 'past']).default('upcoming'),
        date: daySchema.optional().describe('Only those that touch this day'),
        seriesId: idSchema.optional().describe('Only the dates of this weekly event'),
        nextDateOnly: queryFlag
          .default(false)
          .describe('Of each weekly event, only the date that comes next'),
      }),
    reply: () => pageOf(eventSummarySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/events/:eventId',
    summary: 'An event with its registrations',
    access: 'member',
    input: () => eventIdInput,
    reply: () => eventSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/events',
    summary:
      'Create an event, once or weekly; replies with the first. Without a deadline, registration runs until the start',
    access: 'admin',
    input: () =>
      eventFieldsInput
        .partial()
        .required({ type: true, title: true, start: true, end: true, capacity: true })
        .extend({ weeklyUntil: daySchema.optional(), cancelBookings: cancelBookingsInput }),
    reply: () => eventSchema,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/events/:eventId',
    summary: 'Edit an event, close or reopen its registration, or cancel it',
    access: 'admin',
    input: () =>
      eventFieldsInput
        .extend({ status: eventStatusSchema })
        .partial()
        .extend({
          ...eventIdInput.shape,
          scope: eventScopeSchema.default('one'),
          cancelBookings: cancelBookingsInput,
        }),
    reply: () => eventSchema,
  }),
  register: endpoint({
    method: 'POST',
    path: '/events/:eventId/register',
    summary: 'Register alone, or a team as its captain. A full event waitlists the entry',
    access: 'member',
    input: () => entryInput,
    reply: () => entryReply,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/events/:eventId/register',
    summary: 'Withdraw an entry. Its place goes to the first on the waitlist',
    access: 'member',
    input: () => entryInput,
    reply: () => entryReply,
  }),
};
