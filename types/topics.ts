import * as z from 'zod';

/** The kinds of thing that a change can be about. */
export const topicSchema = z.enum([
  'me',
  'club',
  'people',
  'members',
  'notifications',
  'audit',
  'grid',
  'blocks',
  'bookings',
  'sessions',
  'watches',
  'matches',
  'rotations',
  'ratings',
  'ranking',
  'connections',
  'invitations',
  'agreedMatches',
  'inviteLinks',
  'reports',
  'roster',
  'events',
  'teams',
  'news',
]);
export type Topic = z.infer<typeof topicSchema>;

export const dataChangedSchema = z.object({
  type: z.literal('data.changed'),
  topics: z.array(topicSchema),
  /** The things that changed. Absent when they are too many to name. */
  ids: z.array(z.string()).optional(),
  /** The members whom they concern. Absent when they are too many to name. */
  userIds: z.array(z.string()).optional(),
});
export type DataChanged = z.infer<typeof dataChangedSchema>;
