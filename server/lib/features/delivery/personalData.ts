import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const deliveryData = personalData({
  sections: (me) => ({
    // A token is a secret, so a browser is shown by its push service alone.
    devices: sql`select platform, registered_at, pushed_at,
        case platform when 'web' then split_part(token, '/', 3) end as push_service
      from devices where session_id in (select id from sessions where user_id = ${me})`,
    waitingAlerts: sql`select channel, notification_id, due_at from deliveries where user_id = ${me} order by due_at`,
  }),
  fates: {
    'deliveries.userId': { fate: 'erase', export: 'waitingAlerts' },
    'sentReminders.userId': { fate: 'erase', export: { withheld: 'Each reminder is in the inbox' } },
  },
});
