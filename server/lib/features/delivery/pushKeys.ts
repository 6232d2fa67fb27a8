import { generateVAPIDKeys } from 'web-push';

import type { Db } from '../../platform/database/tables';

/** The server's VAPID keys, made at first use. Of several servers that start at once, the first to write wins. */
export async function pushKeysOf(db: Db) {
  const stored = db.selectFrom('pushKeys').select(['publicKey', 'privateKey']);
  const keys = await stored.executeTakeFirst();
  if (keys) return keys;
  await db
    .insertInto('pushKeys')
    .values(generateVAPIDKeys())
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return stored.executeTakeFirstOrThrow();
}
