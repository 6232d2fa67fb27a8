import * as z from 'zod';

import { blockSchema, cancelBookingsInput } from './blocks';
import { bookingSchema, bookingsHitSchema, courtTimeSchema, reasonInput, timeRangeSchema } from './bookings';
import { clubIdInput, clubSchema, clubSettingsInput, openingHoursSchema, weekdaySchema } from './clubs';
import { endpoint, nothing } from './endpoint';
import { daySchema, failsWith, idSchema, instantInput, line, pageOf, queryInteger } from './fields';

export const COURTS_MAX = 100;
export const PERIODS_MAX = 12;

/** A day of any year, as MM-DD. 2000 was a leap year, so 02-29 is one. */
const monthDayInput = z
  .string()
  .trim()
  .refine((monthDay) => daySchema.safeParse(`2000-${monthDay}`).success, failsWith('bad_date'));

/** A part of every year, both days included, with its weekly hours. It may cross New Year. */
export const periodInput = z.object({
  from: monthDayInput,
  to: monthDayInput,
  openingHours: openingHoursSchema,
});

/** The same as stored, which needs no cleaning again. */
const periodSchema = z.object({
  from: z.string(),
  to: z.string(),
  openingHours: z.partialRecord(weekdaySchema, z.tuple([z.string(), z.string()])),
});
export type Period = z.infer<typeof periodSchema>;

const courtSchema = z.object({
  id: z.string(),
  name: z.string(),
  surface: z.string().nullable(),
  active: z.boolean(),
  indoor: z.boolean(),
  /** With no period the court keeps the club's hours. With any, it is open only inside them. */
  hours: z.array(periodSchema),
});
export type Court = z.infer<typeof courtSchema>;

const courtOnDaySchema = courtSchema.extend({
  /** When the court is open that day. Empty when it is out of season or out of use. */
  open: z.array(timeRangeSchema),
});
export type CourtOnDay = z.infer<typeof courtOnDaySchema>;

const slotSchema = timeRangeSchema.extend({
  /** The start on the club's clock, as HH:mm. */
  label: z.string(),
  /** The clocks went back, and this is the second time that they show `label`. */
  repeated: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

/** One club-local day, the same for every member. */
const availabilitySchema = z.object({
  date: z.string(),
  timeZone: z.string(),
  slots: z.array(slotSchema),
  /** Rows that nobody can book, under the bookings that were kept outside the opening hours. */
  closedSlots: z.array(slotSchema),
  /** The active courts, and any other that has a booking that day. */
  courts: z.array(courtOnDaySchema),
  bookings: z.array(bookingSchema),
  blocks: z.array(blockSchema),
});
export type Availability = z.infer<typeof availabilitySchema>;

const freeCourtSchema = courtTimeSchema.extend({ courtName: z.string(), date: z.string() });
export type FreeCourt = z.infer<typeof freeCourtSchema>;

export const courtInput = z.object({
  name: line(1, 40),
  surface: line(0, 40).nullish(),
  indoor: z.boolean().optional(),
  hours: z.array(periodInput).max(PERIODS_MAX).nullish(),
});
export type CourtFields = z.output<typeof courtInput>;

const courtChangesInput = z.object({
  courtId: idSchema,
  ...courtInput.partial().shape,
  active: z.boolean().optional(),
});

/** The bookings that a change leaves out of place are kept, unless it says to cancel them. */
const cancelChoice = { cancelBookings: cancelBookingsInput, reason: reasonInput.optional() };

export const courtEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/courts',
    summary: 'All courts, in the order that they were added',
    access: 'member',
    input: nothing,
    reply: pageOf(courtSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/courts',
    summary: 'Add a court',
    access: 'admin',
    input: courtInput,
    reply: courtSchema,
    status: 201,
  }),
  createSeveral: endpoint({
    method: 'POST',
    path: '/courts/batch',
    summary: 'Add several courts, all or none',
    access: 'admin',
    input: z.object({ courts: z.array(courtInput).min(1).max(COURTS_MAX) }),
    reply: pageOf(courtSchema),
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/courts/:courtId',
    summary: 'Change a court or its hours, or take it out of use and back',
    access: 'admin',
    input: courtChangesInput.extend(cancelChoice),
    reply: courtSchema,
  }),
  preview: endpoint({
    method: 'POST',
    path: '/courts/:courtId/preview',
    summary: 'The bookings that would no longer fit a court; with no change named, if it went out of use',
    access: 'admin',
    input: courtChangesInput,
    reply: bookingsHitSchema,
  }),
  availability: endpoint({
    method: 'GET',
    path: '/courts/availability',
    summary: 'The slots, courts, bookings and blocks of one day',
    access: 'member',
    input: z.object({ date: daySchema }),
    reply: availabilitySchema,
  }),
  nextFree: endpoint({
    method: 'GET',
    path: '/courts/next-free',
    summary: 'The soonest free times of a given length within two weeks, one court for each',
    access: 'member',
    input: z.object({
      minutes: queryInteger(1, 2880),
      from: instantInput.optional(),
      limit: queryInteger(1, 50).default(10),
    }),
    reply: pageOf(freeCourtSchema),
  }),
};

const clubChangesInput = clubIdInput.extend(clubSettingsInput.partial().shape);

export const clubSettingsEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/clubs/:clubId/preview',
    summary: 'The bookings that would no longer fit these hours and booking settings',
    access: 'admin',
    input: clubChangesInput,
    reply: bookingsHitSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/clubs/:clubId',
    summary: 'Change the club, its hours or its booking settings',
    access: 'admin',
    input: clubChangesInput.extend(cancelChoice),
    reply: clubSchema,
  }),
};
