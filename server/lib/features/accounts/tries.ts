import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Requester } from './requester';
import { findByEmail } from './users';
import { fingerprint } from '../../platform/access/seals';
import type { Db } from '../../platform/database/tables';
import { refusal } from '../../platform/refusal';
import type { Services, Settings } from '../../platform/services';

const LIMITS = {
  password: { max: 15, minutes: 10 },
  codeMail: { max: 8, minutes: 60 },
  // A whole club may sign in on one Wi-Fi in an evening.
  mailFromNetwork: { max: 150, minutes: 60 },
  mailFromAccount: { max: 10, minutes: 24 * 60 },
};
type Limit = keyof typeof LIMITS;

/** All unfamiliar networks together get this many times the tries of one. */
const STRANGERS_SHARE = 3;

/** Counts a try, and refuses it past the limit. Counting comes first, so tries at the same instant can't slip by. */
export async function countTry(
  { database, clock, settings }: Services,
  limit: Limit,
  subject: string,
  { from = '', share = 1 } = {},
) {
  const { max, minutes } = LIMITS[limit];
  const now = clock();
  const isRunning = sql`counted_tries.expires_at > ${now.toISOString()}`;
  const { tries, expiresAt } = await database.db
    .insertInto('countedTries')
    .values({
      subject: fingerprint(settings, subject),
      counter: `${limit} ${from}`,
      tries: 1,
      expiresAt: addMinutes(now, minutes).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'counter']).doUpdateSet({
        tries: sql`case when ${isRunning} then counted_tries.tries + 1 else 1 end`,
        expiresAt: sql`case when ${isRunning} then counted_tries.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (tries > Math.ceil(max * share * settings.rateLimitFactor)) {
    throw refusal('rate_limited', { seconds: Math.ceil((Date.parse(expiresAt) - now.getTime()) / 1000) });
  }
}

/** Whether this is where the holder of an address last signed in. */
export const isFamiliar = async (db: Db, email: string, { network }: Requester) =>
  (await findByEmail(db, email))?.lastNetwork === network;

/** Counts a try at an address, so that no stranger can use up the tries of the member's own network. */
export async function countTryAt(services: Services, limit: Limit, email: string, requester: Requester) {
  await countTry(services, limit, email, { from: requester.network });
  if (await isFamiliar(services.database.db, email, requester)) return;
  await countTry(services, limit, email, { share: STRANGERS_SHARE });
}

/** Whoever has shown that the account is theirs starts afresh. */
export async function forgiveWrongPasswords(db: Db, settings: Settings, email: string) {
  await db
    .deleteFrom('countedTries')
    .where('subject', '=', fingerprint(settings, email))
    .where('counter', 'like', 'password %')
    .execute();
}
