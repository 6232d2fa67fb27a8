import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Role } from '@/types/clubs';
import type { Access } from '@/types/endpoint';

import { CLUB_VERSION, clubAt } from '../access/clubRows';
import type { ClubChange, SignedIn } from '../context';
import { compiledOnce, type Given } from '../database/compiledOnce';
import type { Db } from '../database/tables';
import { Refusal, refusal } from '../refusal';
import type { Services } from '../services';
import { transactLocked, withinClub } from '../transactions';
import { inTurns } from '../turns';
import { roleFor } from './clubAccess';
import { type Attempt, firstTriesOf, onceByKey, type Outcome } from './idempotency';

// Writes that wait for one club's lock must not take every connection from the other clubs.
const inClubsTurn = inTurns(4);

/** A member's request to change their club. */
export interface ClubWrite<Input> {
  clubId: string;
  signedIn: SignedIn;
  input: Input;
  attempt?: Attempt;
  /** The one part of the club that it touches, if it leaves the rest alone. */
  partId?: string;
}

/** A write that has been let in. */
export interface Admitted<Input> {
  caller: SignedIn & { role: Role };
  input: Input;
}

/** Reads again under the locks, since a removal or new settings may have committed during the wait. */
const readCallers = compiledOnce((given: Given<{ clubId: string; sessionIds: string[] }>, db) => {
  const callers = db
    .selectFrom('sessions')
    .innerJoin('memberships', 'memberships.userId', 'sessions.userId')
    .select(['sessions.id as sessionId', 'role', 'status'])
    .where(sql<boolean>`sessions.id = any(${given('sessionIds')}::uuid[])`)
    .where('clubId', '=', given('clubId'));
  return db
    .selectFrom('clubs')
    .select([CLUB_VERSION.as('clubVersion'), jsonArrayFrom(callers).as('callers')])
    .where('id', '=', given('clubId'));
});

/**
 * Runs different members' writes to one club in one transaction, under their locks and the club's.
 * `handle` gives an outcome for each, in order. If it throws, all of them are rolled back.
 */
export function commitWrites<Input>(
  services: Services,
  { clubId, access }: { clubId: string; access: Access },
  writes: ClubWrite<Input>[],
  handle: (admitted: Admitted<Input>[], change: ClubChange) => Promise<Outcome[]>,
) {
  const partIds = writes.flatMap(({ partId }) => partId ?? []);
  const locks = {
    userIds: writes.map(({ signedIn }) => signedIn.userId),
    clubIds: [clubId],
    partIds: partIds.length === writes.length ? partIds : [],
  };
  const sessionIds = writes.map(({ signedIn }) => signedIn.sessionId);
  const readUnderLocks = (db: Db) =>
    Promise.all([readCallers(db, { clubId, sessionIds }), firstTriesOf(db, writes)]);

  const commit = () =>
    transactLocked(services, locks, readUnderLocks, async (locked, [[found], firstTries]) => {
      if (!found) throw refusal('not_a_member');
      const { callers, clubVersion } = found;
      const change = withinClub(locked, await clubAt(services.database, locked.db, clubId, clubVersion));
      const checked = writes.map(({ signedIn, input, attempt }) => {
        const role = roleFor(
          access,
          callers.find(({ sessionId }) => sessionId === signedIn.sessionId),
        );
        return role instanceof Refusal ? role : { caller: { role, ...signedIn }, input, attempt };
      });
      const admitted = checked.flatMap((write) => (write instanceof Refusal ? [] : write));
      const outcomes = await onceByKey(change, admitted, firstTries, (fresh) => handle(fresh, change));
      return checked.map((write) => (write instanceof Refusal ? write : outcomes.get(write)));
    });
  return inClubsTurn(clubId, commit);
}
