import { sql } from 'kysely';

import type { Club } from '@/types/clubs';
import type { Topic } from '@/types/topics';

import { findClub } from './access/clubRows';
import { type Change, type ClubChange, momentOf, type SignedIn, type UserChange } from './context';
import type { Db } from './database/tables';
import { sendSignals, type Signal } from './live/signals';
import { refusal } from './refusal';
import type { Services } from './services';

/**
 * Locks held until commit. Every change takes them in one order, users', clubs' and then parts', each by id,
 * so changes cannot deadlock. A club's lock makes a change the only one in its club.
 */
export interface Locks {
  userIds?: readonly string[];
  clubIds?: readonly string[];
  /** All of the club that the change touches, such as some courts. Changes to other parts then run beside it. */
  partIds?: readonly string[];
}

export async function takeLocks(db: Db, { userIds = [], clubIds = [], partIds = [] }: Locks) {
  const ids = [userIds, clubIds, partIds].flatMap((kind) => [...new Set(kind)].sort());
  await sql`
    select case when id = any(${partIds.length > 0 ? clubIds : []}::text[])
      then pg_advisory_xact_lock_shared(hashtextextended(id, 0))
      else pg_advisory_xact_lock(hashtextextended(id, 0)) end
    from unnest(${ids}::text[]) as id`.execute(db);
}

/**
 * Runs `work` in one transaction. `recheck` is the query that sees what committed during the wait for the locks.
 * The clock is read once it has answered, and so under the locks, which makes instants follow commit order.
 */
export function transactLocked<Found, Result>(
  { database, clock }: Services,
  locks: Locks,
  recheck: (db: Db) => Promise<Found>,
  work: (change: Change, found: Found) => Promise<Result>,
) {
  return database.withConnection(async (db) => {
    const signals: Signal[] = [];
    const writes: Promise<unknown>[] = [];
    function leaveToCommit(write: Promise<unknown>) {
      writes.push(write);
      write.catch(() => {});
    }
    try {
      const [, , found] = await Promise.all([sql`begin`.execute(db), takeLocks(db, locks), recheck(db)]);
      const result = await work(
        { signal: (signal) => signals.push(signal), leaveToCommit, ...momentOf(db, clock()) },
        found,
      );
      await Promise.all([...writes, sendSignals(db, signals), sql`commit`.execute(db)]);
      return result;
    } catch (error) {
      await sql`rollback`.execute(db);
      // A write that failed is the cause, and every query after it only says that one did.
      await Promise.all(writes);
      throw error;
    }
  });
}

/** The same for a change that has nothing to check first. */
export const transact = <Result>(
  services: Services,
  locks: Locks,
  work: (change: Change) => Promise<Result>,
) => transactLocked(services, locks, async () => {}, work);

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
  return transactLocked(
    services,
    { clubIds: [clubId] },
    (db) => findClub(db, clubId),
    async (change, club) => club && work(withinClub(change, club)),
  );
}

/** The database announces written rows by itself. This is for what it leaves out: new bookings, when too many to send. */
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
  // A sign-out or deletion may have committed while this change waited for the lock.
  const requireSession = (db: Db) =>
    db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow(() => refusal('signed_out'));
  return transactLocked(services, { userIds: [userId] }, requireSession, (change) =>
    work({ ...change, userId, sessionId }),
  );
}

/** Takes a club's lock in a change that holds no other club's yet. */
export async function lockClub<Outer extends Change>(change: Outer, clubId: string) {
  await takeLocks(change.db, { clubIds: [clubId] });
  const club = await findClub(change.db, clubId);
  if (!club) throw refusal('not_found');
  return withinClub(change, club);
}
