import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const teamsData = personalData({
  sections: (me) => ({
    teams: sql`select club_id, name, status, captain_id = user_id as captain
    from team_members join teams on id = team_id where user_id = ${me}`,
  }),
  fates: {
    'teams.captainId': { fate: 'handOver', export: 'teams' },
    'teamMembers.userId': { fate: 'erase', export: 'teams' },
  },
});
