import { type RawBuilder, sql } from 'kysely';

/** Condition on a booking: one of these members owns it or has joined it. */
export const hasOnIt = (userIds: RawBuilder<unknown>) => sql<boolean>`(
  owner_id in ${userIds}
  or exists (select from booking_players where booking_id = reservations.id and user_id in ${userIds}))`;
