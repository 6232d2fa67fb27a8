import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const deliveryData = personalData({
  sections: (me) => ({
    devices: sql`select platform, registered_at from devices
    where session_id in (select id from sessions where user_id = ${me})`,
  }),
  fates: {
    'sentReminders.userId': { fate: 'erase', export: { withheld: 'Each reminder is in the inbox' } },
  },
});
