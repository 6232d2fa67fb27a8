import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const invitationsData = personalData({
  sections: (me) => ({
    invitations: sql`select club_id, kind, status, from_id, to_id, starts_at, note, created_at from invitations
    where from_id = ${me} or to_id = ${me} order by seq`,
  }),
  fates: {
    'invitations.fromId': { fate: 'erase', export: 'invitations' },
    'invitations.toId': { fate: 'erase', export: 'invitations' },
  },
});
