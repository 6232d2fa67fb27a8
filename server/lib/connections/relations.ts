import { sql } from 'kysely';

import type { Db } from '../database/tables';

type Row = { otherId: string };

/** Subquery of the ids of a member's connections. */
export const connectionsOf = (clubId: string, userId: string) => sql<string>`(
  select to_id as other_id from connections
  where club_id = ${clubId} and from_id = ${userId} and status = 'connected'
  union all
  select from_id from connections
  where club_id = ${clubId} and to_id = ${userId} and status = 'connected'
)`;

/** Subquery of the ids of those whom a member blocked, or who blocked the member. */
export const blockedWith = (clubId: string, userId: string) => sql<string>`(
  select to_id as other_id from member_blocks where club_id = ${clubId} and from_id = ${userId}
  union all
  select from_id from member_blocks where club_id = ${clubId} and to_id = ${userId}
)`;

/** Condition on a `users` row: whether `userId` may invite that member. */
export const invitableBy = (clubId: string, userId: string) => sql<boolean>`(
  users.id <> ${userId}
  and users.id not in ${blockedWith(clubId, userId)}
  and (not users.invites_from_connections_only or users.id in ${connectionsOf(clubId, userId)})
)`;

export async function connectedIds(db: Db, clubId: string, userId: string) {
  const { rows } = await sql<Row>`select other_id from ${connectionsOf(clubId, userId)} others`.execute(db);
  return rows.map((row) => row.otherId);
}

/** Whether either of two members blocked the other. */
export async function blockedBetween(db: Db, clubId: string, userId: string, otherId: string) {
  const { rows } = await sql<Row>`
    select other_id from ${blockedWith(clubId, userId)} others where other_id = ${otherId}
  `.execute(db);
  return rows.length > 0;
}
