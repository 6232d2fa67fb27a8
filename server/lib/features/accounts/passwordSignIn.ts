import { subMinutes } from 'date-fns/subMinutes';

import type { ParsedInputOf } from '@/types/endpoint';
import type { accountEndpoints } from '@/types/endpoints/account';

import { hashPassword, passwordMatches } from './passwords';
import type { Requester } from './requester';
import { endAllSessions, startSession } from './sessions';
import { countTryAt, forgiveWrongPasswords } from './tries';
import { createUser, findByEmail, loadUser } from './users';
import type { SignedIn } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { changeUser, transact } from '../../platform/transactions';

type Inputs = { [Name in keyof typeof accountEndpoints]: ParsedInputOf<(typeof accountEndpoints)[Name]> };

/** For this long after signing in by code, a forgotten password can be replaced without knowing it. */
const RESET_WINDOW_MINUTES = 30;

export async function signUp(
  services: Services,
  requester: Requester,
  { password, ...user }: Inputs['signUp'],
) {
  const passwordHash = await hashPassword(password);
  return transact(services, {}, async (change) => {
    const userId = await createUser(change, { ...user, passwordHash });
    return startSession(change, services.settings, userId, 'password', requester);
  });
}

export async function signIn(
  services: Services,
  requester: Requester,
  { email, password }: Inputs['signIn'],
) {
  await countTryAt(services, 'password', email, requester);
  const user = await findByEmail(services.database.db, email);
  if (!(await passwordMatches(password, user?.passwordHash)) || !user) throw refusal('wrong_password');
  return transact(services, { userIds: [user.id] }, async (change) => {
    // The password may have been changed or dropped while it was being checked.
    if ((await findByEmail(change.db, email))?.passwordHash !== user.passwordHash)
      throw refusal('wrong_password');
    return startSession(change, services.settings, user.id, 'password', requester);
  });
}

/** Before a change that could take the account over, asks for its password, if it has one. */
export async function requireOwner(
  services: Services,
  { sessionId }: SignedIn,
  requester: Requester,
  { password, field, replacement }: { password?: string; field: string; replacement?: string },
) {
  const { database, clock, settings } = services;
  const { email, passwordHash, method, createdAt } = await database.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['email', 'passwordHash', 'method', 'sessions.createdAt'])
    .where('sessions.id', '=', sessionId)
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow(() => refusal('signed_out'));
  const justProven = method === 'code' && createdAt > subMinutes(clock(), RESET_WINDOW_MINUTES).toISOString();
  if (!passwordHash || justProven) return;

  if (!password) throw refusal('required', { field });
  await countTryAt(services, 'password', email, requester);
  // A change whose reply was lost is repeated with a current password that is no longer current.
  const isRepeat = async () => replacement !== undefined && passwordMatches(replacement, passwordHash);
  if (!(await passwordMatches(password, passwordHash)) && !(await isRepeat()))
    throw refusal('wrong_current_password', { field });
  await forgiveWrongPasswords(database.db, settings, email);
}

export async function setPassword(
  services: Services,
  caller: SignedIn,
  requester: Requester,
  { currentPassword, password }: Inputs['setPassword'],
) {
  await requireOwner(services, caller, requester, {
    password: currentPassword,
    field: 'currentPassword',
    replacement: password,
  });
  const passwordHash = await hashPassword(password);
  return changeUser(services, caller, async (change) => {
    const { db, userId, sessionId } = change;
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endAllSessions(change, userId, { except: sessionId });
    const user = await loadUser(db, userId);
    await forgiveWrongPasswords(db, services.settings, user.email);
    return user;
  });
}
