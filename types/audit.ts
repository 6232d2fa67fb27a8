import * as z from 'zod';

import { instantSchema } from './fields';
import { namesSchema, referencesSchema } from './references';

export const auditActionSchema = z.enum([
  // userId.
  'member.approved',
  'member.rejected',
  'member.removed',
  'member.promoted',
  'member.demoted',
  // userId, and count: the rating that the roster gave them.
  'member.rated',
  // count.
  'roster.imported',
  'roster.removed',
  // start and end when it covers a period.
  'export.members',
  'export.bookings',
  'export.matches',
  // No references.
  'report.closed',
  'club.changed',
  'link.revoked',
  // courtId.
  'court.added',
  'court.changed',
  'court.deactivated',
  // start and count, the number of blocks; courtId too when it is one court.
  'block.added',
  'block.removed',
  // start and end; count, the number of courts.
  'court.closed',
  'court.reopened',
  // bookingId, userId (the owner), courtId and start; count for a series; formerCourtId and formerStart for a move.
  'booking.made',
  'booking.moved',
  'booking.cancelled',
  // matchId.
  'match.entered',
  'match.confirmed',
  'match.voided',
  // eventId.
  'event.created',
  'event.changed',
  'event.cancelled',
  // eventId and userId.
  'event.registered',
  'event.withdrawn',
  // newsId.
  'news.posted',
  'news.changed',
  'news.deleted',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** The fields whose change an entry reports, with their old and new values, as times, or by name alone. */
export const AUDITED_FIELDS = {
  name: 'value',
  timeZone: 'value',
  description: 'name',
  address: 'name',
  rules: 'name',
  logoId: 'name',
  slotMinutes: 'value',
  minSlots: 'value',
  maxSlots: 'value',
  cancelCutoffHours: 'value',
  bookAheadDays: 'value',
  openingHours: 'name',
  maxUpcomingBookings: 'value',
  peak: 'name',
  maxGuests: 'value',
  surface: 'value',
  indoor: 'value',
  active: 'value',
  hours: 'name',
  title: 'value',
  start: 'time',
  end: 'time',
  registrationDeadline: 'time',
  capacity: 'value',
  teamSize: 'value',
  type: 'name',
  format: 'name',
  status: 'name',
  place: 'value',
  feeNote: 'value',
  courtIds: 'name',
  // A post's words are its author's, and go with it.
  headline: 'name',
  body: 'name',
  imageId: 'name',
  urgent: 'value',
} as const;
export type AuditedField = keyof typeof AUDITED_FIELDS;

export const auditedFieldSchema = z.enum(
  Object.keys(AUDITED_FIELDS).filter((field): field is AuditedField => Object.hasOwn(AUDITED_FIELDS, field)),
);

const auditedValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);

export const fieldChangeSchema = z.object({
  field: auditedFieldSchema,
  from: auditedValue.optional(),
  to: auditedValue.optional(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  action: auditActionSchema,
  params: referencesSchema,
  names: namesSchema,
  reason: z.string().nullable(),
  changes: z.array(fieldChangeSchema).nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
