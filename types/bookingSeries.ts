import * as z from 'zod';

import {
  bookingIdInput,
  bookingSchema,
  courtTimeSchema,
  datesInput,
  endsAfterStart,
  moveInput,
} from './bookings';
import { endpoint, nothing } from './endpoint';
import { problemSchema } from './errors';
import { pageOf } from './fields';
import { personSchema } from './people';

const namedTimeSchema = courtTimeSchema.extend({ courtName: z.string() });

const datePreviewSchema = namedTimeSchema.extend({
  /** Why this date cannot be had. */
  problem: problemSchema.nullable(),
  /** A court on which it could. */
  otherCourt: z.object({ id: z.string(), name: z.string() }).nullable(),
});
export type DatePreview = z.infer<typeof datePreviewSchema>;

const seriesDateSchema = namedTimeSchema.extend({
  /** Counted from 0. */
  week: z.number(),
  /** Null for a week that was skipped or cancelled. The time is then the series' usual one. */
  booking: bookingSchema.nullable(),
});
export type SeriesDate = z.infer<typeof seriesDateSchema>;

const seriesSchema = z.object({
  id: z.string(),
  owner: personSchema,
  regulars: z.array(personSchema),
  opensDayBefore: z.boolean(),
  /** The weeks still to come. */
  dates: z.array(seriesDateSchema),
});
export type BookingSeries = z.infer<typeof seriesSchema>;

export const seriesEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/bookings/preview',
    summary: 'Which dates of a weekly booking can be had. It stores nothing',
    access: 'member',
    input: datesInput.check(endsAfterStart),
    reply: pageOf(datePreviewSchema),
  }),
  previewMove: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/preview',
    summary: 'Which dates of a series can make a move. It stores nothing',
    access: 'member',
    input: moveInput,
    reply: pageOf(datePreviewSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/series',
    summary: 'The weekly series that a booking is in, for its owner and the admins',
    access: 'member',
    input: bookingIdInput,
    reply: seriesSchema,
  }),
  stopBeingRegular: endpoint({
    method: 'DELETE',
    path: '/bookings/:bookingId/series/regular',
    summary: 'Stop being invited to each date of this booking’s series',
    access: 'member',
    input: bookingIdInput,
    reply: nothing,
  }),
};
