import { z } from 'zod';

import { bookingsHitSchema } from '../bookings';
import { clubSchema } from '../clubs';
import {
  availabilitySchema,
  cancelChoice,
  clubChangesInput,
  courtChangesInput,
  courtInput,
  COURTS_MAX,
  courtSchema,
  freeCourtSchema,
} from '../courts';
import { endpoint } from '../endpoint';
import { daySchema, instantInput, nothing, pageOf, queryInteger } from '../fields';

export const courtEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/courts',
    summary: 'All courts, in the order that they were added',
    access: 'member',
    input: () => nothing,
    reply: () => pageOf(courtSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/courts',
    summary: 'Add a court',
    access: 'admin',
    input: () => courtInput,
    reply: () => courtSchema,
    status: 201,
  }),
  createSeveral: endpoint({
    method: 'POST',
    path: '/courts/batch',
    summary: 'Add several courts, all or none',
    access: 'admin',
    input: () => z.object({ courts: z.array(courtInput).min(1).max(COURTS_MAX) }),
    reply: () => pageOf(courtSchema),
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/courts/:courtId',
    summary: 'Change a court or its hours, or take it out of use and back',
    access: 'admin',
    input: () => courtChangesInput.extend(cancelChoice),
    reply: () => courtSchema,
  }),
  preview: endpoint({
    method: 'POST',
    path: '/courts/:courtId/preview',
    summary: 'The bookings that would no longer fit a court; with no change named, if it went out of use',
    access: 'admin',
    input: () => courtChangesInput,
    reply: () => bookingsHitSchema,
  }),
  availability: endpoint({
    method: 'GET',
    path: '/courts/availability',
    summary: 'The slots, courts, bookings and blocks of one day',
    access: 'member',
    input: () => z.object({ date: daySchema }),
    reply: () => availabilitySchema,
  }),
  nextFree: endpoint({
    method: 'GET',
    path: '/courts/next-free',
    summary: 'The soonest free times of a given length within two weeks, one court for each',
    access: 'member',
    input: () =>
      z.object({
        minutes: queryInteger(1, 2880),
        from: instantInput.optional(),
        limit: queryInteger(1, 50).default(10),
      }),
    reply: () => pageOf(freeCourtSchema),
  }),
};

export const clubSettingsEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/clubs/:clubId/preview',
    summary: 'The bookings that would no longer fit these hours and booking settings',
    access: 'admin',
    input: () => clubChangesInput,
    reply: () => bookingsHitSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/clubs/:clubId',
    summary: 'Change the club, its hours or its booking settings',
    access: 'admin',
    input: () => clubChangesInput.extend(cancelChoice),
    reply: () => clubSchema,
  }),
};
