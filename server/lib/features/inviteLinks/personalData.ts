import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const inviteLinksData = personalData({
  sections: (me) => ({
    inviteLinks: sql`select club_id, uses, created_at, expires_at, revoked_at from invite_links
    where created_by = ${me}`,
  }),
  fates: {
    'inviteLinks.createdBy': { fate: 'erase', export: 'inviteLinks' },
  },
});
