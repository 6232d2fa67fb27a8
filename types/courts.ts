import * as z from 'zod';

import { blockSchema, cancelBookingsInput } from './blocks';
import { bookingSchema, courtTimeSchema, reasonInput, timeRangeSchema } from './bookings';
import { clubIdInput, clubSettingsInput, openingHoursSchema, weekdaySchema } from './clubs';
import { daySchema, failsWith, idSchema, line } from './fields';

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

export const courtSchema = z.object({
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
export const availabilitySchema = z.object({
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

export const freeCourtSchema = courtTimeSchema.extend({ courtName: z.string(), date: z.string() });
export type FreeCourt = z.infer<typeof freeCourtSchema>;

export const courtInput = z.object({
  name: line(1, 40),
  surface: line(0, 40).nullish(),
  indoor: z.boolean().optional(),
  hours: z.array(periodInput).max(PERIODS_MAX).nullish(),
});
export type CourtFields = z.output<typeof courtInput>;

export const courtChangesInput = z.object({
  courtId: idSchema,
  ...courtInput.partial().shape,
  active: z.boolean().optional(),
});

/** The bookings that a change leaves out of place are kept, unless it says to cancel them. */
export const cancelChoice = { cancelBookings: cancelBookingsInput, reason: reasonInput.optional() };

export const clubChangesInput = clubIdInput.extend(clubSettingsInput.partial().shape);
