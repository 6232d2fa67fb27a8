import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const calendarData = personalData({
  // Its address is a secret, and an export gets passed around.
  sections: (me) => ({ calendarFeeds: sql`select created_at from calendar_feeds where user_id = ${me}` }),
  fates: { 'calendarFeeds.userId': { fate: 'erase', export: 'calendarFeeds' } },
});
