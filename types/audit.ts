import * as z from 'zod';

import { endpoint } from './endpoint';
import { instantSchema, pageInput, pageOf } from './fields';
import { namesSchema, referencesSchema } from './references';

export const auditActionSchema = z.enum([
  // userId.
  'member.approved',
  'member.rejected',
  'member.removed',
  'member.promoted',
  'member.demoted',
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
  // bookingId, userId (the owner), courtId and start.
  'booking.cancelled',
  // matchId.
  'match.confirmed',
  'match.voided',
  // eventId.
  'event.created',
  'event.changed',
  'event.cancelled',
  // newsId.
  'news.posted',
  'news.changed',
  'news.deleted',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  action: auditActionSchema,
  params: referencesSchema,
  names: namesSchema,
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: 'What the admins did, newest first',
    access: 'admin',
    input: pageInput,
    reply: pageOf(auditEntrySchema),
    topics: ['audit'],
  }),
};
