import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const auditData = personalData({
  sections: (me) => ({
    adminActions: sql`select club_id, action, reason, changes, created_at from audit_entries
    where actor_id = ${me} order by seq`,
  }),
  fates: {
    'auditEntries.actorId': { fate: 'keep', clears: ['reason'], export: 'adminActions' },
  },
});
