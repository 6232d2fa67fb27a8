import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const safetyData = personalData({
  sections: (me) => ({
    reports: sql`select club_id, to_id as user_id, reason, created_at from reports where from_id = ${me}`,
  }),
  fates: {
    'reports.fromId': { fate: 'erase', export: 'reports' },
    'reports.toId': { fate: 'erase', export: { withheld: 'Private to whoever reported them' } },
  },
});
