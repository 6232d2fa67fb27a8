import { sql } from 'kysely';

import { matchesOf } from './games';
import { personalData } from '../../platform/personalData';

export const invitationsData = personalData({
  sections: (me) => ({
    invitations: sql`select club_id, kind, status, from_id, to_id, starts_at, note, created_at from invitations
    where from_id = ${me} or to_id = ${me} order by seq`,
    agreedMatches: sql`select club_id, format, starts_at, booking_id from agreed_matches
    where id in ${matchesOf(me)} order by starts_at`,
  }),
  fates: {
    'agreedMatchPlayers.userId': { fate: 'erase', export: 'agreedMatches' },
    'invitations.fromId': { fate: 'erase', export: 'invitations' },
    'invitations.toId': { fate: 'erase', export: 'invitations' },
  },
});
