import * as z from 'zod';

import { BOOK_AHEAD_DAYS_MAX } from './constants';
import { failsWith, idSchema, line, paragraphs } from './fields';
import { zoneOffsetsSchema } from './timeZones';

export const roleSchema = z.enum(['member', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const membershipStatusSchema = z.enum(['pending', 'active', 'rejected', 'left']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const weekdaySchema = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
export type Weekday = z.infer<typeof weekdaySchema>;

/** A time of day as people type it ("8", "8.30", "0830"), cleaned to HH:mm. 24:00 is the end of the day. */
export const clockTimeInput = z
  .string()
  .trim()
  .overwrite((time) =>
    time.replace(/^(\d\d?)(?:[:.,h ]?(\d\d))?$/, (_, hours: string, minutes = '00') => {
      return `${hours.padStart(2, '0')}:${minutes}`;
    }),
  )
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'bad_clock_time');

export const dayHoursSchema = z
  .tuple([clockTimeInput, clockTimeInput])
  .refine(([open, close]) => open < close, failsWith('overnight_hours'));
export type DayHours = z.infer<typeof dayHoursSchema>;

/** What a new club opens with. */
export const USUAL_HOURS: DayHours = ['08:00', '22:00'];

export const openingHoursSchema = z.partialRecord(weekdaySchema, dayHoursSchema);
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** A week with Monday first, so that two equal weeks also serialise alike. */
export const weekWith = (hoursOn: (day: Weekday) => DayHours | undefined): OpeningHours =>
  Object.fromEntries(weekdaySchema.options.flatMap((day) => (hoursOn(day) ? [[day, hoursOn(day)]] : [])));

/** Only the server knows every zone, so it refuses an unknown one. */
const timeZoneInput = z
  .string()
  .trim()
  .overwrite((typed) => typed.replaceAll(' ', '_'))
  .regex(/^[a-z][\w+/-]{0,63}$/i, 'bad_time_zone');

export const SLOTS_MAX = 48;
export const FAIR_USE_MAX = { upcoming: 1000, peakPerWeek: 100, guests: 7 } as const;

/** The hours that everyone wants, and how many of a member's bookings may touch them in a week. */
const peakSchema = z
  .object({
    days: z.array(weekdaySchema).min(1, 'required').max(7),
    from: clockTimeInput,
    to: clockTimeInput,
    maxPerWeek: z.int().min(0).max(FAIR_USE_MAX.peakPerWeek),
  })
  .refine(({ from, to }) => from < to, failsWith('end_before_start', {}, 'to'));
export type Peak = z.infer<typeof peakSchema>;

export const clubSettingsInput = z.object({
  name: line(3, 60),
  timeZone: timeZoneInput,
  description: paragraphs(),
  address: paragraphs(),
  rules: paragraphs(),
  slotMinutes: z.literal([30, 60]),
  minSlots: z.int().min(1).max(SLOTS_MAX),
  maxSlots: z.int().min(1).max(SLOTS_MAX),
  cancelCutoffHours: z.int().min(0).max(8760),
  bookAheadDays: z.int().min(1).max(BOOK_AHEAD_DAYS_MAX),
  openingHours: openingHoursSchema,
  maxUpcomingBookings: z.int().min(1).max(FAIR_USE_MAX.upcoming).nullable(),
  peak: peakSchema.nullable(),
  maxGuests: z.int().min(0).max(FAIR_USE_MAX.guests),
});

export type ClubSettings = z.output<typeof clubSettingsInput>;

export const clubSchema = clubSettingsInput.extend({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  zoneOffsets: zoneOffsetsSchema,
  createdBy: z.string(),
  logoUrl: z.string().nullable(),
});
export type Club = z.infer<typeof clubSchema>;

export const clubListingSchema = clubSchema.pick({ id: true, name: true, address: true, description: true });
export type ClubListing = z.infer<typeof clubListingSchema>;

export const clubIdInput = z.object({ clubId: idSchema });
export const membershipReplySchema = z.object({ status: membershipStatusSchema });
