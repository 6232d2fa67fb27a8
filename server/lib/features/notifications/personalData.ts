import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const notificationsData = personalData({
  sections: (me) => ({
    notifications: sql`select club_id, type, params, read_at, created_at from notifications
    where user_id = ${me} and type <> 'member.reported' order by seq`,
  }),
  fates: {
    'notifications.userId': { fate: 'erase', export: 'notifications' },
  },
});
