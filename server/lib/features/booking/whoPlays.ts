import { type RawBuilder, sql } from 'kysely';

/** Subquery of the members who blocked one of these, or whom one of these blocked. */
export const blockedWithAnyOf = (clubId: string, userIds: string[]) => sql<string>`(
  select to_id from member_blocks where club_id = ${clubId} and from_id = any(${userIds}::uuid[])
  union all
  select from_id from member_blocks where club_id = ${clubId} and to_id = any(${userIds}::uuid[])
)`;

/** Condition on a booking: one of these members owns it or has joined it. */
export const hasOnIt = (userIds: RawBuilder<unknown>) => sql<boolean>`(
  owner_id in ${userIds}
  or exists (select from booking_players where booking_id = reservations.id and user_id in ${userIds}))`;
