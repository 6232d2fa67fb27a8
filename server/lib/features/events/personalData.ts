import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const eventsData = personalData({
  sections: (me) => ({
    registrations: sql`select club_id, title, starts_at, r.status, r.created_at
    from registration_players join registrations r on r.id = registration_id join events on events.id = event_id
    where user_id = ${me} order by starts_at`,
  }),
  fates: {
    'registrationPlayers.userId': { fate: 'keep', export: 'registrations' },
  },
});
