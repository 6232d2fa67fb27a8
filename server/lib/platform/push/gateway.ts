import * as z from 'zod';

import { ALERT_CHANNEL } from '@/types/devices';

import type { PhonePush, PushSender, Receipt } from '../services';

/** The most notifications that gorush takes in one request. */
export const PUSHES_PER_REQUEST = 100;
const TIMEOUT_MS = 8000;

/** How Apple and Google say that a token will never work again. */
const DEAD_TOKEN =
  /Unregistered|ExpiredToken|Not.?Registered|InvalidRegistration|not a valid FCM|entity was not found/i;
/** Apple says the same of a good token that was sent to the wrong one of its two environments. */
const BAD_TOKEN = 'BadDeviceToken';

const replySchema = z.object({
  counts: z.number().optional(),
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() }).partial()).nullish(),
});

const forApple = ({ sandbox, tag, unread, expiresAt }: PhonePush, appId: string) => ({
  platform: 1,
  topic: appId,
  push_type: 'alert',
  collapse_id: tag,
  badge: unread,
  expiration: Math.floor(Date.parse(expiresAt) / 1000),
  ...(sandbox ? { development: true } : { production: true }),
});

// With a `topic`, the gateway would also send it to everyone who follows that Firebase topic.
const forGoogle = ({ tag }: PhonePush) => ({
  platform: 2,
  android: { priority: 'high', notification: { channel_id: ALERT_CHANNEL, tag } },
});

/** Sends through the operator's gateway, which speaks gorush's format. `appId` is the iOS bundle id. */
export function pushGateway(gatewayUrl: string, appId: string): PushSender {
  const url = `${gatewayUrl.replace(/(\/api\/push)?\/*$/, '')}/api/push`;

  // The gateway masks tokens in its reply, so each notification has one token and is matched by its id.
  const inGatewayFormat = (push: PhonePush) => ({
    notif_id: push.id,
    tokens: [push.token],
    title: push.title,
    message: push.message,
    data: push.data,
    sound: 'default',
    priority: 'high',
    ...(push.platform === 'ios' ? forApple(push, appId) : forGoogle(push)),
  });

  /** Posts pushes of one platform, and gives a function that tells the error of each. */
  async function post(pushes: PhonePush[]): Promise<(push: PhonePush) => string | undefined> {
    if (pushes.length === 0) return () => undefined;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: pushes.map(inGatewayFormat) }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error: Error) => error);
    if (response instanceof Error)
      return () => `The push gateway cannot be reached: ${response.cause ?? response}`;
    if (!response.ok) return () => `The push gateway answered ${response.status}`;
    // It has taken the pushes, so a reply that cannot be read must not cause them to be sent again.
    const { counts, logs } = replySchema.safeParse(await response.json().catch(() => null)).data ?? {};
    // gorush drops the pushes of a platform that it has no credentials for, and only counts none.
    if (counts === 0) return ({ platform }) => `The push gateway has ${platform} switched off`;
    return ({ id, token }) => logs?.find((log) => log.notif_id === id)?.error?.replaceAll(token, '…');
  }

  async function sendToPlatform(pushes: PhonePush[]) {
    const errorOf = await post(pushes);
    const isMisdirected = (push: PhonePush) => errorOf(push) === BAD_TOKEN;
    const secondErrorOf = await post(
      pushes.filter(isMisdirected).map((push) => ({ ...push, sandbox: !push.sandbox })),
    );
    return pushes.map(
      (push) => [push.id, receiptOf((isMisdirected(push) ? secondErrorOf : errorOf)(push))] as const,
    );
  }

  return {
    async send(pushes) {
      const byPlatform = ['ios', 'android'].map((name) => pushes.filter(({ platform }) => platform === name));
      return new Map((await Promise.all(byPlatform.map(sendToPlatform))).flat());
    },
  };
}

function receiptOf(error: string | undefined): Receipt {
  if (!error) return { status: 'taken' };
  if (DEAD_TOKEN.test(error)) return { status: 'gone' };
  return { status: error === BAD_TOKEN ? 'refused' : 'later', cause: error };
}
