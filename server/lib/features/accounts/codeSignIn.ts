import { createHmac, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import type { Language } from '@/types/people';

import { codeLetter } from './letters';
import { endAllSessions, startSession } from './sessions';
import { createUser, findByEmail, loadUser } from './users';
import type { Change, SignedIn } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import type { Services, Settings } from '../../platform/services';
import { changeUser, reviewAccess, takeLocks, transact } from '../../platform/transactions';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const hashCode = ({ signingKey }: Settings, email: string, code: string) =>
  createHmac('sha256', signingKey).update(`${email} ${code}`).digest('base64url');

/** Mails a code whether or not the address has an account, so the reply tells nothing about it. */
export async function sendCode(
  { database, clock, mailer, settings }: Services,
  email: string,
  language: Language,
) {
  if (!mailer) throw refusal('codes_off');
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(settings, email, code),
    tries: 0,
    expiresAt: addMinutes(clock(), CODE_MINUTES).toISOString(),
  };
  await database.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  await mailer.send({ to: email, ...codeLetter(language, code, CODE_MINUTES) }).catch(() => {
    throw refusal('mail_down');
  });
}

/** Uses up a right code, or counts a wrong try. The caller must commit either way for the try to count. */
async function spendCode({ db, nowIso }: Change, settings: Settings, email: string, code: string) {
  const stored = await db
    .updateTable('signInCodes')
    .set((column) => ({ tries: column('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', nowIso)
    .returning('codeHash')
    .executeTakeFirst();
  if (stored?.codeHash !== hashCode(settings, email, code)) return false;
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}

/** True when this is the address's first proof. */
async function markProven({ db, nowIso }: Change, userId: string) {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ emailProvenAt: nowIso })
    .where('id', '=', userId)
    .where('emailProvenAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

const wrongCode = () => refusal('wrong_code', { field: 'code' });

interface CodeSignIn {
  email: string;
  code: string;
  displayName?: string;
  language?: Language;
}

export async function signInByCode(services: Services, { email, code, displayName, language }: CodeSignIn) {
  const signIn = await transact(services, {}, async (change) => {
    const { db } = change;
    const holder = await findByEmail(db, email);
    if (holder) await takeLocks(db, { userIds: [holder.id] });
    if (!(await spendCode(change, services.settings, email, code))) return null;

    const known = await findByEmail(db, email);
    let userId = known?.id;
    if (!userId) {
      // The rollback gives the code and its try back.
      if (!displayName) throw refusal('name_needed', { field: 'displayName' });
      userId = await createUser(change, { email, displayName, language });
    }

    // Whoever set a password before the address was proven may not be its owner.
    const passwordDropped = (await markProven(change, userId)) && Boolean(known?.passwordHash);
    if (passwordDropped) {
      await db.updateTable('users').set({ passwordHash: null }).where('id', '=', userId).execute();
      await endAllSessions(change, userId);
    }
    return { ...(await startSession(change, services.settings, userId, 'code')), passwordDropped };
  });
  if (!signIn) throw wrongCode();
  return signIn;
}

export async function proveEmail(services: Services, caller: SignedIn, code: string) {
  const user = await changeUser(services, caller, async (change) => {
    const before = await loadUser(change.db, caller.userId);
    if (!(await spendCode(change, services.settings, before.email, code))) return null;
    await markProven(change, caller.userId);
    reviewAccess(change, caller.userId);
    return { ...before, emailProven: true };
  });
  if (!user) throw wrongCode();
  return user;
}
