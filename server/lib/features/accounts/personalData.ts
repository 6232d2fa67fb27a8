import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const accountsData = personalData({
  sections: (me) => ({
    signIns: sql`select method, created_at, expires_at from sessions where user_id = ${me}`,
  }),
  fates: {
    'sessions.userId': { fate: 'erase', export: 'signIns' },
    'idempotentReplies.userId': { fate: 'erase', export: { withheld: 'Copies of replies already received' } },
  },
});
