import { sql } from 'kysely';

import type { Club } from '@/types/clubs';
import type { Topic } from '@/types/topics';

import { findClub } from './clubs/clubRows';
import { type Change, type ClubChange, momentOf, type SignedIn, type UserChange } from './context';
import type { Db } from './database/tables';
import { sendSignals, type Signal } from './live/signals';
import { refusal } from './refusal';
import type { Services } from './services';

/**
 * Locks held until commit. Every change takes them in one order, the acting user's and then clubs' by id,
 * so changes cannot deadlock. An exclusive club lock makes a change the only one in its club.
 */
export interface Locks {
  userId?: string;
  clubIds?: readonly string[];
  mode?: 'exclusive' | 'shared';
}

export async function takeLocks(db: Db, { userId, clubIds = [], mode }: Locks) {
  const key = (id: string) => sql`hashtextextended(${id}, 0)`;
  const clubLock = sql.raw(mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
  const calls = [
    ...(userId ? [sql`pg_advisory_xact_lock(${key(userId)})`] : []),
    ...[...clubIds].sort().map((clubId) => sql`${clubLock}(${key(clubId)})`),
  ];
  if (calls.length > 0) await sql`select ${sql.join(calls)}`.execute(db);
}

/** Runs `work` in one transaction. The clock is read under the locks, so instants follow commit order. */
export function transact<Result>(
  { database, clock }: Services,
  locks: Locks,
  work: (change: Change) => Promise<Result>,
) {
  return database.db.transaction().execute(async (db) => {
    await takeLocks(db, locks);
    const signals: Signal[] = [];
    const result = await work({ ...momentOf(db, clock()), signal: (signal) => signals.push(signal) });
    await sendSignals(db, signals);
    return result;
  });
}

/** Narrows a change to a club whose lock it holds. */
export const withinClub = <Outer extends Change>(change: Outer, club: Club): Outer & ClubChange => ({
  ...change,
  club,
  publish: (event, toUserIds) => change.signal({ kind: 'event', clubId: club.id, event, toUserIds }),
});

/** A change that no member asked for, such as timed work. It is skipped if the club has closed. */
export function changeClub<Result>(
  services: Services,
  clubId: string,
  work: (change: ClubChange) => Promise<Result>,
) {
  return transact(services, { clubIds: [clubId] }, async (change) => {
    const club = await findClub(change.db, clubId);
    return club && work(withinClub(change, club));
  });
}

/** Tells phones, and every server's caches, that what they hold on these topics is stale. */
export const announce = (change: ClubChange, topics: Topic[], toUserIds?: readonly string[]) =>
  change.publish({ type: 'data.changed', topics }, toUserIds);

/** Makes every server look again at a user's sign-ins and memberships, and close sockets that lost theirs. */
export const reviewAccess = (change: Change, userId: string) => change.signal({ kind: 'access', userId });

/** A change by a signed-in user, under their lock. */
export function changeUser<Result>(
  services: Services,
  { userId, sessionId }: SignedIn,
  work: (change: UserChange) => Promise<Result>,
) {
  return transact(services, { userId }, async (change) => {
    // A sign-out or deletion may have committed while this change waited for the lock.
    await change.db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow(() => refusal('signed_out'));
    return work({ ...change, userId, sessionId });
  });
}

/** Takes a club's lock in a change that holds no other club's yet. */
export async function lockClub<Outer extends Change>(change: Outer, clubId: string) {
  await takeLocks(change.db, { clubIds: [clubId] });
  const club = await findClub(change.db, clubId);
  if (!club) throw refusal('not_found');
  return withinClub(change, club);
}
