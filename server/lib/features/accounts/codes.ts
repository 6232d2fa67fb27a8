import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Language } from '@/types/people';

import { codeLetter } from './letters';
import { mailPromptly } from './mailing';
import type { Requester } from './requester';
import { countTry, countTryAt, isFamiliar } from './tries';
import { fingerprint } from '../../platform/access/seals';
import type { Change } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import type { Services, Settings } from '../../platform/services';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

/** What a code proves. One that is for an account's new address serves that account only, and signs nobody in. */
export interface Claim {
  email: string;
  forUserId?: string;
}

const hashCode = (settings: Settings, { email, forUserId }: Claim, code: string) =>
  fingerprint(settings, [email, code, forUserId].filter(Boolean).join(' '));

export const wrongCode = () => refusal('wrong_code', { field: 'code' });

/** Mails a new code. Earlier ones keep working, and it shares their tries. */
export async function mailCode(services: Services, requester: Requester, claim: Claim, language: Language) {
  const { database, clock, mailer, settings } = services;
  const { email } = claim;
  if (!mailer) throw refusal('codes_off');
  await countTryAt(services, 'codeMail', email, requester);
  await countTry(services, 'mailFromNetwork', requester.network);

  const now = clock();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const triesSoFar = (column: 'tries' | 'familiarTries') => sql<number>`(
    select coalesce(max(${sql.ref(column)}), 0) from sign_in_codes
    where email = ${email} and expires_at > ${now.toISOString()} and ${sql.ref(column)} < ${CODE_TRIES})`;
  const fresh = {
    tries: triesSoFar('tries'),
    familiarTries: triesSoFar('familiarTries'),
    expiresAt: addMinutes(now, CODE_MINUTES).toISOString(),
  };
  await database.db
    .insertInto('signInCodes')
    .values({ email, codeHash: hashCode(settings, claim, code), ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'codeHash']).doUpdateSet(fresh))
    .execute();

  const outcome = await mailPromptly(mailer, requester.log, email, codeLetter(language, code, CODE_MINUTES));
  if (outcome === 'failed') throw refusal('mail_down');
}

export async function dropCodes({ db }: Change, email: string) {
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}

/** Uses up a right code, or counts a wrong try. The caller must commit either way for the try to count. */
export async function spendCode(
  change: Change,
  settings: Settings,
  requester: Requester,
  { code, ...claim }: Claim & { code: string },
) {
  const { db, nowIso } = change;
  const column = (await isFamiliar(db, claim.email, requester)) ? 'familiarTries' : 'tries';
  // Locked in one order, so that tries at the same instant take turns.
  const working = db
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('email', '=', claim.email)
    .where('expiresAt', '>', nowIso)
    .orderBy('codeHash')
    .forUpdate();
  const tried = await db
    .updateTable('signInCodes')
    .set(column, (row) => row(column, '+', 1))
    .where('email', '=', claim.email)
    .where('codeHash', 'in', working)
    .where(column, '<', CODE_TRIES)
    .returning('codeHash')
    .execute();

  const typed = hashCode(settings, claim, code);
  const isRight = tried.some(({ codeHash }) => codeHash === typed);
  if (isRight) await dropCodes(change, claim.email);
  return isRight;
}
