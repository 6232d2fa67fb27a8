import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import type { departureEndpoints } from '@/types/departure';
import type { ParsedInputOf } from '@/types/endpoint';
import { FORMER_MEMBER } from '@/types/people';
import { topicSchema } from '@/types/topics';

import { fates } from './fates';
import { deletionReceipt, loadUser } from '../../features/accounts';
import { removeNewsBy } from '../../features/news';
import type { ClubChange, SignedIn, UserChange } from '../../platform/context';
import { sendWithNext } from '../../platform/database/statements';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { announce, changeUser, reviewAccess, takeLocks, withinClub } from '../../platform/transactions';
import { promote } from '../administration';
import { closeClub, departFromClub, withdrawRequest } from '../leaving/leaving';
import { clubsOf, successionIn } from '../leaving/preview';

type Choices = ParsedInputOf<typeof departureEndpoints.deleteAccount>;

/** A slow mail server must not make a finished deletion look failed. */
const RECEIPT_WAIT_MS = 3000;

async function leaveForGood(change: ClubChange & SignedIn, successorId?: string) {
  const { club, userId } = change;
  const { outcome, successors } = await successionIn(change, userId);
  if (outcome === 'closes') return closeClub(change);
  if (outcome === 'needsSuccessor') {
    if (!successorId) throw refusal('last_admin', { clubId: club.id });
    if (!successors.some(({ id }) => id === successorId)) throw refusal('bad_successor', { clubId: club.id });
    await promote(change, successorId);
  }
  await departFromClub(change, userId);
}

async function erase({ db, userId, nowIso }: UserChange, email: string) {
  for (const [reference, fate] of Object.entries(fates)) {
    const table = sql.table(reference.slice(0, reference.indexOf('.')));
    const theirs = sql`${sql.ref(reference)} = ${userId}`;
    if (fate.fate === 'erase') await sendWithNext(db, sql`delete from ${table} where ${theirs}`);
    if (fate.clears) {
      const columns = fate.clears.map((column) => sql.ref(column));
      await sendWithNext(
        db,
        sql`update ${table} set ${sql.join(columns.map((column) => sql`${column} = null`))}
        where ${theirs} and num_nonnulls(${sql.join(columns)}) > 0`,
      );
    }
  }
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db.deleteFrom('idempotentReplies').where('reply', 'like', `%${userId}%`).execute();
  await sql`update users set
      email = null, email_proven_at = null, password_hash = null, photo_id = null, division = null,
      display_name = ${FORMER_MEMBER}, search_name = '', level = default, language = default,
      invites_from_connections_only = default, muted_notifications = default, deletion_requested_at = ${nowIso}
    where id = ${userId}`.execute(db);
}

export async function deleteAccount(
  services: Services,
  caller: SignedIn,
  { successors, removePosts }: Choices,
) {
  const { email, language } = await changeUser(services, caller, async (change) => {
    const { db, userId } = change;
    const user = await loadUser(db, userId);
    await takeLocks(db, { clubIds: (await clubsOf(change)).map(({ id }) => id) });

    // Read again: an admin may have changed a membership while this waited for the clubs' locks.
    for (const { status, ...club } of await clubsOf(change)) {
      const inClub = withinClub(change, club);
      if (removePosts) await removeNewsBy(inClub, userId);
      if (status === 'active') await leaveForGood(inClub, successors[club.id]);
      if (status === 'pending') await withdrawRequest(inClub);
      // Their name can stand on any screen of the club.
      announce(inClub, topicSchema.options);
    }
    await erase(change, user.email);
    reviewAccess(change, userId);
    return user;
  });

  const { mailer } = services;
  const receipt = mailer?.forget(email).then(() => mailer.send({ to: email, ...deletionReceipt[language] }));
  await Promise.race([Promise.allSettled([receipt]), sleep(RECEIPT_WAIT_MS, null, { ref: false })]);
  return {};
}
