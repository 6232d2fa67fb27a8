import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const bookingData = personalData({
  sections: (me) => ({
    bookings: sql`select r.id, r.club_id, name as court, starts_at, ends_at, status, is_open_session, reason, created_at
    from reservations r join courts on courts.id = court_id where owner_id = ${me} order by starts_at`,
    reasonsGiven: sql`select club_id, kind, starts_at, reason from reservations where reason_by = ${me}`,
    joinedSessions: sql`select booking_id, club_id, starts_at, ends_at, joined_at
    from booking_players join reservations on id = booking_id where user_id = ${me} order by starts_at`,
    watchedSlots: sql`select club_id, court_id, starts_at, ends_at from slot_watches where user_id = ${me}`,
  }),
  fates: {
    'reservations.ownerId': { fate: 'keep', clears: ['reason', 'reasonBy'], export: 'bookings' },
    'reservations.reasonBy': { fate: 'keep', clears: ['reason', 'reasonBy'], export: 'reasonsGiven' },
    'bookingPlayers.userId': { fate: 'keep', export: 'joinedSessions' },
    'slotWatches.userId': { fate: 'erase', export: 'watchedSlots' },
  },
});
