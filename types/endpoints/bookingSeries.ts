import { bookingIdInput, datesInput, endsAfterStart, moveInput } from '../bookings';
import { datePreviewSchema, seriesSchema } from '../bookingSeries';
import { endpoint } from '../endpoint';
import { nothing, pageOf } from '../fields';

export const seriesEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/bookings/preview',
    summary: 'Which dates of a weekly booking can be had. It stores nothing',
    access: 'member',
    input: () => datesInput.check(endsAfterStart),
    reply: () => pageOf(datePreviewSchema),
  }),
  previewMove: endpoint({
    method: 'POST',
    path: '/bookings/:bookingId/preview',
    summary: 'Which dates of a series can make a move. It stores nothing',
    access: 'member',
    input: () => moveInput,
    reply: () => pageOf(datePreviewSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/bookings/:bookingId/series',
    summary: 'The weekly series that a booking is in, for its owner and the admins',
    access: 'member',
    input: () => bookingIdInput,
    reply: () => seriesSchema,
  }),
  stopBeingRegular: endpoint({
    method: 'DELETE',
    path: '/bookings/:bookingId/series/regular',
    summary: 'Stop being invited to each date of this booking’s series',
    access: 'member',
    input: () => bookingIdInput,
    reply: () => nothing,
  }),
};
