import * as z from 'zod';

/** Groups of data that go stale together. */
export const topicSchema = z.enum([
  'me',
  'club',
  'members',
  'notifications',
  'audit',
  'grid',
  'bookings',
  'matches',
  'ranking',
  'connections',
  'invitations',
  'inviteLinks',
  'reports',
  'events',
  'teams',
  'news',
]);
export type Topic = z.infer<typeof topicSchema>;
