import type { PageInput } from '@/types/fields';

import type { Moment, SignedIn } from '../context';
import type { Db } from '../database/tables';
import { paginate } from '../paging';
import { namesOf } from '../references';

const selectNotifications = (db: Db) =>
  db
    .selectFrom('notifications')
    .innerJoin('clubs', 'clubs.id', 'notifications.clubId')
    .select(['notifications.id', 'userId', 'clubId', 'timeZone', 'type', 'params', 'readAt'])
    .select(['notifications.createdAt', namesOf('notifications').as('names')]);

export const notificationsById = async (db: Db, ids: readonly string[]) =>
  ids.length === 0
    ? []
    : selectNotifications(db).where('notifications.id', 'in', ids).orderBy('seq').execute();

export const listInbox = ({ db, userId }: Moment & SignedIn, page: PageInput) =>
  paginate(selectNotifications(db).where('userId', '=', userId), page, {
    by: ['notifications.createdAt', 'seq'],
    direction: 'desc',
  });

export const countUnread = ({ db, userId }: Moment & SignedIn) =>
  db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

export async function markRead({ db, userId, nowIso }: Moment & SignedIn, { ids }: { ids?: string[] }) {
  const unread = db
    .updateTable('notifications')
    .set({ readAt: nowIso })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
  return {};
}
