import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const connectionsData = personalData({
  sections: (me) => ({
    connections: sql`select club_id, from_id, to_id, status, created_at from connections
    where ${me} in (from_id, to_id) and status <> 'withdrawn'`,
    blockedMembers: sql`select club_id, to_id as user_id, created_at from member_blocks where from_id = ${me}`,
    dailySends: sql`select club_id, day, sent from daily_sends where user_id = ${me}`,
  }),
  fates: {
    'connections.fromId': { fate: 'erase', export: 'connections' },
    'connections.toId': { fate: 'erase', export: 'connections' },
    'memberBlocks.fromId': { fate: 'erase', export: 'blockedMembers' },
    'memberBlocks.toId': { fate: 'erase', export: { withheld: 'Private to whoever blocked them' } },
    'dailySends.userId': { fate: 'erase', export: 'dailySends' },
  },
});
