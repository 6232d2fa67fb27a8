import { ECDH } from 'node:crypto';

import type { ParsedInputOf } from '@/types/endpoint';
import type { deviceEndpoints } from '@/types/endpoints/devices';

import type { UserChange } from '../../platform/context';
import { isPushAddress } from '../../platform/push/browser';
import { refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';

type Device = ParsedInputOf<typeof deviceEndpoints.register>;

function checkSubscription({ token, keys }: Device, { settings }: Services) {
  if (!isPushAddress(token, settings.webPushAllow)) throw refusal('bad_push_address', { field: 'token' });
  try {
    ECDH.convertKey(keys?.p256dh ?? '', 'prime256v1', 'base64url');
  } catch {
    throw refusal('bad_value', { field: 'keys.p256dh' });
  }
}

/** Whether the gateway took the last push to this phone or, before its first, to any phone of its platform. */
async function isGatewayWorking({ db }: UserChange, deviceId: string, platform: Device['platform']) {
  const last = await db
    .selectFrom('devices')
    .select('pushFailed')
    .where('platform', '=', platform)
    .where('pushedAt', 'is not', null)
    .orderBy((row) => row('id', '=', deviceId), 'desc')
    .orderBy('pushedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return !last?.pushFailed;
}

/** A sign-in has one token, and a token belongs to the last sign-in that registered it. */
export async function registerDevice(change: UserChange, device: Device, services: Services) {
  const { db, sessionId, nowIso } = change;
  const { token, platform, sandbox } = device;
  const isBrowser = platform === 'web';
  if (isBrowser) checkSubscription(device, services);
  const keys = isBrowser ? JSON.stringify(device.keys) : null;
  const fields = { sessionId, platform, keys, sandbox, registeredAt: nowIso };

  await db.deleteFrom('devices').where('sessionId', '=', sessionId).where('token', '<>', token).execute();
  const { id } = await db
    .insertInto('devices')
    .values({ ...fields, token })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(fields))
    .returning('id')
    .executeTakeFirstOrThrow();
  const hasGateway =
    isBrowser || (services.pushSender !== null && (await isGatewayWorking(change, id, platform)));
  return { endpointId: id, hasGateway };
}

export async function unregisterDevice({ db, sessionId }: UserChange) {
  await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
  return {};
}
