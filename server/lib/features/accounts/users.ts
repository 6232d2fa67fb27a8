import { sql } from 'kysely';

import { foldForSearch } from '@/lib/rules/search';
import type { Me, User } from '@/types/account';
import type { ParsedInputOf } from '@/types/endpoint';
import type { accountEndpoints } from '@/types/endpoints/account';
import { notificationPrefsSchema } from '@/types/notifications';
import type { Language, Level } from '@/types/people';

import type { Change, Moment, UserChange } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { imageUrlOf } from '../../platform/people';
import { refusal } from '../../platform/refusal';
import { reviewAccess } from '../../platform/transactions';

const toggles = notificationPrefsSchema.keyof().options;

export const findByEmail = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'emailProvenAt', 'language', 'lastNetwork'])
    .where('email', '=', email)
    .executeTakeFirst();

export async function loadUser(db: Db, userId: string): Promise<User> {
  const { email, mutedNotifications, ...user } = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'level', 'division', 'language', 'createdAt'])
    .select(['invitesFromConnectionsOnly', 'mutedNotifications', imageUrlOf('photoId').as('photoUrl')])
    .select(sql<boolean>`email_proven_at is not null`.as('emailProven'))
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!email) throw refusal('signed_out');
  const switches = toggles.map((toggle) => [toggle, !mutedNotifications.includes(toggle)]);
  return { ...user, email, notificationPrefs: notificationPrefsSchema.parse(Object.fromEntries(switches)) };
}

export async function loadMe({ db, userId }: Moment & { userId: string }): Promise<Me> {
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select([
      'clubId',
      'name as clubName',
      'timeZone',
      'zoneOffsets',
      'role',
      'status',
      'shareEmail',
      'joinNote as note',
    ])
    .where('userId', '=', userId)
    .orderBy('searchName')
    .orderBy('clubId')
    .execute();
  return { user: await loadUser(db, userId), memberships };
}

interface NewUser {
  email: string;
  displayName: string;
  passwordHash?: string;
  level?: Level;
  language?: Language;
}

export async function createUser({ db, nowIso }: Change, user: NewUser) {
  const { id } = await db
    .insertInto('users')
    .values({ ...user, searchName: foldForSearch(user.displayName), createdAt: nowIso })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => refusal('email_taken', { field: 'email' }));
  return id;
}

/** True when this is the first proof of the user's address. */
export async function markProven(change: Change, userId: string) {
  const { numUpdatedRows } = await change.db
    .updateTable('users')
    .set({ emailProvenAt: change.nowIso })
    .where('id', '=', userId)
    .where('emailProvenAt', 'is', null)
    .executeTakeFirstOrThrow();
  reviewAccess(change, userId);
  return numUpdatedRows > 0;
}

export async function updateUser(
  change: UserChange,
  { notificationPrefs, ...fields }: ParsedInputOf<typeof accountEndpoints.updateMe>,
) {
  const { db, userId } = change;
  const before = await loadUser(db, userId);
  const { displayName = before.displayName } = fields;
  const prefs = { ...before.notificationPrefs, ...notificationPrefs };
  await db
    .updateTable('users')
    .set({
      ...fields,
      searchName: foldForSearch(displayName),
      mutedNotifications: toggles.filter((toggle) => !prefs[toggle]),
    })
    .where('id', '=', userId)
    .execute();
  reviewAccess(change, userId);
  return loadUser(db, userId);
}
