import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../platform/database/tables';

/** Subquery of the ids of a member's connections. */
export const connectionsOf = (clubId: string, userId: string) => sql<string>`(
  select to_id as other_id from connections
  where club_id = ${clubId} and from_id = ${userId} and status = 'connected'
  union all
  select from_id from connections
  where club_id = ${clubId} and to_id = ${userId} and status = 'connected'
)`;

/** Subquery of the ids of those whom one of these members blocked, or who blocked one of them. */
export const blockedWithAny = (clubId: string, userIds: readonly string[]) => sql<string>`(
  select to_id as other_id from member_blocks where club_id = ${clubId} and from_id = any(${userIds}::uuid[])
  union all
  select from_id from member_blocks where club_id = ${clubId} and to_id = any(${userIds}::uuid[])
)`;

export const blockedWith = (clubId: string, userId: string) => blockedWithAny(clubId, [userId]);

/** Condition on a `users` row: whether `userId` may invite that member. */
export const invitableBy = (clubId: string, userId: string) => sql<boolean>`(
  users.id <> ${userId}
  and users.id not in ${blockedWith(clubId, userId)}
  and (not users.invites_from_connections_only or users.id in ${connectionsOf(clubId, userId)})
)`;

async function idsIn(db: Db, subquery: RawBuilder<string>) {
  const { rows } = await sql<{ otherId: string }>`select other_id from ${subquery} others`.execute(db);
  return rows.map(({ otherId }) => otherId);
}

export const connectedIds = (db: Db, clubId: string, userId: string) =>
  idsIn(db, connectionsOf(clubId, userId));

export const blockedIds = (db: Db, clubId: string, userId: string) => idsIn(db, blockedWith(clubId, userId));

/** Whether either of two members blocked the other. */
export const blockedBetween = async (db: Db, clubId: string, userId: string, otherId: string) =>
  (await blockedIds(db, clubId, userId)).includes(otherId);

/** Condition on a row with `from_id` and `to_id`: it is between these two, in either direction. */
export const isBetween = (userId: string, otherId: string) =>
  sql<boolean>`((from_id = ${userId} and to_id = ${otherId}) or (from_id = ${otherId} and to_id = ${userId}))`;

/** Condition on a row with `from_id` and `to_id`: this member is at one end. */
export const involves = (userId: string) => sql<boolean>`(from_id = ${userId} or to_id = ${userId})`;
