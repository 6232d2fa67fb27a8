import * as z from 'zod';

import { type Language, type Level, newEmailInput } from '@/types/people';

import { mailCode, spendCode, wrongCode } from './codes';
import type { Requester } from './requester';
import { endAllSessions, startSession } from './sessions';
import { createUser, findByEmail, markProven } from './users';
import type { Change } from '../../platform/context';
import { parseInput } from '../../platform/http/input';
import { refusal } from '../../platform/refusal';
import type { Services, Settings } from '../../platform/services';
import { takeLocks, transact } from '../../platform/transactions';

interface AddressHolder {
  email: string;
  displayName?: string;
  level?: Level;
  language?: Language;
}

/** Mails a code whether or not the address has an account, so the reply tells nothing about it. */
export async function sendCode(services: Services, requester: Requester, { email, language }: AddressHolder) {
  const holder = await findByEmail(services.database.db, email);
  await mailCode(services, requester, { email }, language ?? holder?.language ?? 'en');
}

/** Takes the lock of the account that has an address, if one has. */
export async function lockHolder({ db }: Change, email: string) {
  const holder = await findByEmail(db, email);
  if (holder) await takeLocks(db, { userIds: [holder.id] });
}

function createHolder(change: Change, { email, displayName, level, language }: AddressHolder) {
  parseInput(z.object({ email: newEmailInput }), { email });
  if (!displayName) throw refusal('name_needed', { field: 'displayName' });
  return createUser(change, { email, displayName, level, language });
}

/** Signs in whoever has just shown that they read an address's mail, with a new account if need be. */
export async function signInProven(
  change: Change,
  settings: Settings,
  requester: Requester,
  holder: AddressHolder,
) {
  const known = await findByEmail(change.db, holder.email);
  const userId = known?.id ?? (await createHolder(change, holder));

  // Whoever set a password before the address was proven may not be its owner.
  const passwordDropped = (await markProven(change, userId)) && Boolean(known?.passwordHash);
  if (passwordDropped) {
    await change.db.updateTable('users').set({ passwordHash: null }).where('id', '=', userId).execute();
    await endAllSessions(change, userId);
  }
  return { ...(await startSession(change, settings, userId, 'code', requester)), passwordDropped };
}

/** A refusal other than a wrong code rolls back, which gives the code and its try back. */
export async function signInByCode(
  services: Services,
  requester: Requester,
  { code, ...holder }: AddressHolder & { code: string },
) {
  const { settings } = services;
  const signIn = await transact(services, {}, async (change) => {
    await lockHolder(change, holder.email);
    const isRight = await spendCode(change, settings, requester, { email: holder.email, code });
    return isRight && signInProven(change, settings, requester, holder);
  });
  if (!signIn) throw wrongCode();
  return signIn;
}
