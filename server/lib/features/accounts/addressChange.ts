import { type Claim, dropCodes, mailCode, spendCode, wrongCode } from './codes';
import { addressChangedLetter } from './letters';
import { mailPromptly } from './mailing';
import { requireOwner } from './passwordSignIn';
import type { Requester } from './requester';
import { countTry } from './tries';
import { findByEmail, loadUser, markProven } from './users';
import type { SignedIn } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { changeUser } from '../../platform/transactions';

async function requireFree(db: Db, email: string) {
  if (await findByEmail(db, email)) throw refusal('email_in_use', { field: 'email' });
}

/** Mails a code to the user's own address, or to a new one. */
export async function askToProve(
  services: Services,
  caller: SignedIn,
  requester: Requester,
  { email, password }: { email: string; password?: string },
) {
  const { db } = services.database;
  const user = await loadUser(db, caller.userId);
  if (email === user.email) return mailCode(services, requester, { email }, user.language);

  await requireOwner(services, caller, requester, { password, field: 'password' });
  await countTry(services, 'mailFromAccount', user.id);
  await requireFree(db, email);
  await mailCode(services, requester, { email, forUserId: user.id }, user.language);
}

/** Proves the user's address, or a new one, which then replaces it. The password and the sign-ins stay. */
export async function proveAddress(
  services: Services,
  caller: SignedIn,
  requester: Requester,
  { email: asked, code }: { email?: string; code: string },
) {
  const { mailer, settings } = services;
  const proof = await changeUser(services, caller, async (change) => {
    const { db, userId } = change;
    const before = await loadUser(db, userId);
    // The repeat of a request whose reply was lost.
    if (asked === before.email && before.emailProven) return { before, after: before };

    const email = asked ?? before.email;
    const claim: Claim = email === before.email ? { email } : { email, forUserId: userId };
    if (!(await spendCode(change, settings, requester, { ...claim, code }))) return null;
    if (claim.forUserId) {
      await requireFree(db, email);
      await dropCodes(change, before.email);
      await db.updateTable('users').set({ email }).where('id', '=', userId).execute();
    }
    await markProven(change, userId);
    return { before, after: await loadUser(db, userId) };
  });
  if (!proof) throw wrongCode();

  const { before, after } = proof;
  if (mailer && after.email !== before.email) {
    await mailPromptly(mailer, requester.log, before.email, addressChangedLetter[after.language]);
  }
  return after;
}
