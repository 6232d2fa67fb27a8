import type { deviceEndpoints } from '@/types/devices';
import type { ParsedInputOf } from '@/types/endpoint';

import type { UserChange } from '../../platform/context';

/** A sign-in has one token, and a token belongs to the last sign-in that registered it. */
export async function registerDevice(
  { db, sessionId, nowIso }: UserChange,
  { token, platform }: ParsedInputOf<typeof deviceEndpoints.register>,
) {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).where('token', '<>', token).execute();
  const { id } = await db
    .insertInto('devices')
    .values({ sessionId, token, platform, registeredAt: nowIso })
    .onConflict((conflict) =>
      conflict.column('token').doUpdateSet({ sessionId, platform, registeredAt: nowIso }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
