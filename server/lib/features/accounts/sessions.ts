import { addDays } from 'date-fns/addDays';

import type { SignIn } from '@/types/account';

import type { Requester } from './requester';
import { forgiveWrongPasswords } from './tries';
import { loadUser } from './users';
import { issueToken } from '../../platform/access/tokens';
import type { Change, UserChange } from '../../platform/context';
import type { Settings } from '../../platform/services';
import { reviewAccess } from '../../platform/transactions';

const SESSION_DAYS = 365;

export async function startSession(
  change: Change,
  settings: Settings,
  userId: string,
  method: 'password' | 'code',
  from?: Requester,
): Promise<SignIn> {
  const { db, now, nowIso } = change;
  const { id: sessionId } = await db
    .insertInto('sessions')
    .values({ userId, method, createdAt: nowIso, expiresAt: addDays(now, SESSION_DAYS).toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('users')
    .set({ lastNetwork: from?.network ?? null })
    .where('id', '=', userId)
    .execute();
  const user = await loadUser(db, userId);
  await forgiveWrongPasswords(db, settings, user.email);
  reviewAccess(change, userId);
  return { token: issueToken(settings, { userId, sessionId }), user };
}

export async function endSession(change: UserChange) {
  await change.db.deleteFrom('sessions').where('id', '=', change.sessionId).execute();
  reviewAccess(change, change.userId);
  return {};
}

export async function endAllSessions(change: Change, userId: string, { except }: { except?: string } = {}) {
  const all = change.db.deleteFrom('sessions').where('userId', '=', userId);
  await (except ? all.where('id', '<>', except) : all).execute();
  reviewAccess(change, userId);
}
