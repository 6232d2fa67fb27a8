import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const membersData = personalData({
  sections: (me) => ({
    memberships: sql`select club_id, name as club, role, status, rating, rated_matches, wins, losses, joined_at,
      join_note, share_email,       created_by = user_id as founder
    from memberships join clubs on clubs.id = club_id where user_id = ${me}`,
  }),
  fates: {
    'clubs.createdBy': { fate: 'keep', export: 'memberships' },
    'memberships.userId': { fate: 'keep', clears: ['invitedBy', 'joinNote'], export: 'memberships' },
    'memberships.invitedBy': {
      fate: 'keep',
      clears: ['invitedBy'],
      export: { withheld: "Others' requests" },
    },
  },
});
