import { sql } from 'kysely';

import type { Connection } from '@/types/connections';

import { countSends, requireOtherMember } from './approaches';
import { declinesLapsedBy } from './standing';
import type { ClubChange, MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { markAnswered, notify } from '../notifications';
import { blockedBetween, involves, isBetween } from '../relations';

/** The pair's row, unless it is a decline that has lapsed. */
const findTie = (change: MemberChange, otherId: string) =>
  change.db
    .selectFrom('connections')
    .select(['fromId', 'toId', 'status', 'declinedAt'])
    .where('clubId', '=', change.club.id)
    .where(isBetween(change.userId, otherId))
    .where(({ eb, or }) =>
      or([eb('declinedAt', 'is', null), eb('declinedAt', '>', declinesLapsedBy(change))]),
    )
    .executeTakeFirst();

const updateTie = ({ db, club, userId }: MemberChange, otherId: string) =>
  db.updateTable('connections').where('clubId', '=', club.id).where(isBetween(userId, otherId));

const deleteTie = ({ db, club, userId }: MemberChange, otherId: string) =>
  db.deleteFrom('connections').where('clubId', '=', club.id).where(isBetween(userId, otherId)).execute();

/** For a block. A decline stays on record, or blocking and unblocking would cut its quiet week short. */
export async function cutTie(change: MemberChange, otherId: string) {
  const tie = await findTie(change, otherId);
  if (tie?.declinedAt) await updateTie(change, otherId).set({ status: 'withdrawn' }).execute();
  else await deleteTie(change, otherId);
  if (tie?.status === 'requested') await recallRequestNotice(change, tie.fromId, tie.toId);
}

/** Takes a request that no longer stands out of its addressee's inbox. */
async function recallRequestNotice(change: ClubChange, fromId: string, toId: string) {
  await change.db
    .deleteFrom('notifications')
    .where((where) => where.and({ clubId: change.club.id, userId: toId, type: 'connection.requested' }))
    .where(sql<boolean>`params ->> 'actorId' = ${fromId}`)
    .execute();
}

const closeRequest = (change: MemberChange, fromId: string) =>
  markAnswered(change, 'connection.requested', { actorId: fromId }, [change.userId]);

export async function requestConnection(
  change: MemberChange,
  { userId: otherId }: { userId: string },
): Promise<Connection> {
  const { db, club, userId, nowIso } = change;
  const other = await requireOtherMember(change, otherId);
  if (await blockedBetween(db, club.id, userId, otherId)) throw refusal('cannot_connect');
  const tie = await findTie(change, otherId);
  if (tie?.status === 'connected') return { ...other, status: 'connected' };

  // Asking again within a week of a decline looks like any request, but the other is not bothered.
  if (tie?.fromId === userId) {
    await updateTie(change, otherId).set({ status: 'requested' }).execute();
    return { ...other, status: 'sent' };
  }

  // A request that the caller declined still stands in its sender's eyes, so this connects too.
  if (tie?.status === 'requested') {
    await updateTie(change, otherId).set({ status: 'connected', declinedAt: null }).execute();
    await closeRequest(change, otherId);
    await notify(change, [otherId], 'connection.accepted', { actorId: userId });
    return { ...other, status: 'connected' };
  }

  await countSends(change, 1);
  await deleteTie(change, otherId);
  await db
    .insertInto('connections')
    .values({ clubId: club.id, fromId: userId, toId: otherId, status: 'requested', createdAt: nowIso })
    .execute();
  await notify(change, [otherId], 'connection.requested', { actorId: userId });
  return { ...other, status: 'sent' };
}

export async function endConnection(change: MemberChange, { userId: otherId }: { userId: string }) {
  const { userId, nowIso } = change;
  const tie = await findTie(change, otherId);
  if (!tie) return {};
  const isSender = tie.fromId === userId;

  if (tie.status === 'connected' || (isSender && !tie.declinedAt)) {
    await deleteTie(change, otherId);
    if (tie.status === 'requested') await recallRequestNotice(change, userId, otherId);
    return {};
  }

  // A decline, and whatever follows one, must change nothing that the other side can see.
  const fields = isSender ? ({ status: 'withdrawn' } as const) : { declinedAt: tie.declinedAt ?? nowIso };
  await updateTie(change, otherId).set(fields).execute();
  await closeRequest(change, otherId);
  return {};
}

/** For a member who leaves the club. Their blocks stay, so that joining again shakes none off. */
export async function endConnectionsOf({ db, club }: ClubChange, userId: string) {
  await db.deleteFrom('connections').where('clubId', '=', club.id).where(involves(userId)).execute();
}
