import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const bookingData = personalData({
  sections: (me) => ({
    bookings: sql`select r.id, r.club_id, name as court, starts_at, ends_at, status, is_open_session, level, note,
      guest_names as guests, series_id, by_admin, reason, created_at
    from reservations r join courts on courts.id = court_id where owner_id = ${me} order by starts_at`,
    reasonsGiven: sql`select club_id, starts_at, reason from reservations where reason_by = ${me}`,
    joinedSessions: sql`select booking_id, club_id, starts_at, ends_at, joined_at
    from booking_players join reservations on id = booking_id where user_id = ${me} order by starts_at`,
    takenOffSessions: sql`select booking_id, club_id, starts_at
    from booking_removals join reservations on id = booking_id where user_id = ${me} order by starts_at`,
    regularOf: sql`select series_id, club_id, weekly_until
    from series_regulars join series on id = series_id where user_id = ${me}`,
    watchedSlots: sql`select club_id, court_id, starts_at, ends_at from slot_watches where user_id = ${me}`,
  }),
  fates: {
    'reservations.ownerId': {
      fate: 'keep',
      clears: ['reason', 'reasonBy', 'note', 'guestNames'],
      export: 'bookings',
    },
    'reservations.reasonBy': { fate: 'keep', clears: ['reason', 'reasonBy'], export: 'reasonsGiven' },
    'bookingPlayers.userId': { fate: 'keep', export: 'joinedSessions' },
    'bookingRemovals.userId': { fate: 'erase', export: 'takenOffSessions' },
    'seriesRegulars.userId': { fate: 'erase', export: 'regularOf' },
    'slotWatches.userId': { fate: 'erase', export: 'watchedSlots' },
  },
});
