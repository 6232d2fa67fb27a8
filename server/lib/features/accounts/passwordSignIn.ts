import { subMinutes } from 'date-fns/subMinutes';

import type { accountEndpoints } from '@/types/account';
import type { ParsedInputOf } from '@/types/endpoint';

import { hashPassword, passwordMatches } from './passwords';
import { endAllSessions, startSession } from './sessions';
import { createUser, findByEmail, loadUser } from './users';
import type { Moment, SignedIn } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { changeUser, transact } from '../../platform/transactions';

type Inputs = { [Name in keyof typeof accountEndpoints]: ParsedInputOf<(typeof accountEndpoints)[Name]> };

/** For this long after signing in by code, a forgotten password can be replaced without knowing it. */
const RESET_WINDOW_MINUTES = 30;

export async function signUp(services: Services, { password, ...user }: Inputs['signUp']) {
  const passwordHash = await hashPassword(password);
  return transact(services, {}, async (change) =>
    startSession(change, services.settings, await createUser(change, { ...user, passwordHash }), 'password'),
  );
}

export async function signIn(services: Services, { email, password }: Inputs['signIn']) {
  const user = await findByEmail(services.database.db, email);
  if (!(await passwordMatches(password, user?.passwordHash)) || !user) throw refusal('wrong_password');
  return transact(services, { userIds: [user.id] }, async (change) => {
    // The password may have been changed or dropped while it was being checked.
    if ((await findByEmail(change.db, email))?.passwordHash !== user.passwordHash)
      throw refusal('wrong_password');
    return startSession(change, services.settings, user.id, 'password');
  });
}

export async function setPassword(
  services: Services,
  caller: Moment & SignedIn,
  { currentPassword, password }: Inputs['setPassword'],
) {
  const session = await caller.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['passwordHash', 'method', 'sessions.createdAt'])
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirstOrThrow(() => refusal('signed_out'));
  const justProven =
    session.method === 'code' &&
    session.createdAt > subMinutes(caller.now, RESET_WINDOW_MINUTES).toISOString();
  if (session.passwordHash && !justProven) {
    const field = 'currentPassword';
    if (!currentPassword) throw refusal('required', { field });
    if (!(await passwordMatches(currentPassword, session.passwordHash))) {
      throw refusal('wrong_current_password', { field });
    }
  }

  const passwordHash = await hashPassword(password);
  return changeUser(services, caller, async (change) => {
    await change.db.updateTable('users').set({ passwordHash }).where('id', '=', change.userId).execute();
    await endAllSessions(change, change.userId, { except: change.sessionId });
    return loadUser(change.db, change.userId);
  });
}
