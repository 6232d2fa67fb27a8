import { sql } from 'kysely';

import type { ParsedInputOf } from '@/types/endpoint';
import type { notificationEndpoints } from '@/types/endpoints/notifications';

import type { Moment, SignedIn } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { paginate } from '../../platform/paging';
import { namesOf } from '../references';

const selectNotifications = (db: Db) =>
  db
    .selectFrom('notifications')
    .innerJoin('clubs', 'clubs.id', 'notifications.clubId')
    .select(['notifications.id', 'userId', 'clubId', 'timeZone', 'type', 'params', 'readAt', 'awaitsAnswer'])
    .select(['notifications.createdAt', namesOf('notifications').as('names')]);

/** The rows of one notice, for those of its readers who are listening. */
export async function notificationsFor(db: Db, id: string, isListening: (userId: string) => boolean) {
  const readers = await db.selectFrom('notifications').select('userId').where('id', '=', id).execute();
  const userIds = readers.map(({ userId }) => userId).filter(isListening);
  if (userIds.length === 0) return [];
  return selectNotifications(db)
    .where('notifications.id', '=', id)
    .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
    .execute();
}

export const listInbox = (
  { db, userId }: Moment & SignedIn,
  { awaitingAnswer, ...page }: ParsedInputOf<typeof notificationEndpoints.list>,
) =>
  paginate(
    selectNotifications(db)
      .where('userId', '=', userId)
      .$if(awaitingAnswer === true, (all) => all.where(sql<boolean>`awaits_answer`)),
    page,
    { by: ['notifications.createdAt', 'seq'], direction: 'desc' },
  );

export const countUnread = ({ db, userId }: Moment & SignedIn) =>
  db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

/** It passes over a row that another change holds, which is being answered or erased, so it can never deadlock. */
export async function markRead({ db, userId, nowIso }: Moment & SignedIn, { ids }: { ids?: string[] }) {
  const unread = db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, (all) => all.where(sql<boolean>`id = any(${ids}::uuid[])`))
    .forUpdate()
    .skipLocked();
  await db
    .updateTable('notifications')
    .set({ readAt: nowIso })
    .where('userId', '=', userId)
    .where('id', 'in', unread)
    .execute();
  return {};
}
