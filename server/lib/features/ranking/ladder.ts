import { sql } from 'kysely';

import { rankPlayers } from '@/lib/rules/ladder';
import type { LadderEntry } from '@/types/ranking';

import type { ClubReading } from '../../platform/context';
import { isoText, manyRows } from '../../platform/database/manyRows';
import type { Db } from '../../platform/database/tables';
import { personIn } from '../../platform/people';

export const LADDER_FIGURES = [
  'rating',
  'ratedMatches',
  'wins',
  'losses',
  'lastChange',
  'lastRatedAt',
] as const;

/** Every membership with its figures. Only the active ones are on the ladder. */
export const selectPlayers = ({ db, club }: ClubReading) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([...LADDER_FIGURES, personIn('users').as('user')])
    .where('memberships.clubId', '=', club.id);

/** The same for every member and at any time, so it can be kept until a rating or a member changes. */
export async function readLadder(reading: ClubReading) {
  const players = sql`select rating, rated_matches as "ratedMatches", wins, losses, last_change as "lastChange",
      ${isoText('lastRatedAt')} as "lastRatedAt", player.user
    from ${selectPlayers(reading).where('status', '=', 'active')} as player`;
  return rankPlayers(await manyRows<Omit<LadderEntry, 'rank'>>(reading.db, players));
}

/** Adds the person to rows that name a user, keeping their order. */
export async function withPeople<Row extends { userId: string }>(db: Db, rows: readonly Row[]) {
  const users = await db
    .selectFrom('users')
    .select(personIn('users').as('user'))
    .where(sql<boolean>`id = any(${rows.map((row) => row.userId)}::uuid[])`)
    .execute();
  const people = new Map(users.map(({ user }) => [user.id, user]));
  return rows.flatMap((row) => {
    const user = people.get(row.userId);
    return user ? [{ ...row, user }] : [];
  });
}
