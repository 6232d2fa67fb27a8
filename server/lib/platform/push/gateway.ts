import * as z from 'zod';

import type { Push, PushSender } from '../services';

/** The most notifications that gorush takes in one request. */
export const PUSHES_PER_REQUEST = 100;
const TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** How Apple and Google say that a token will never work again. */
const DEAD_TOKEN =
  /BadDeviceToken|Unregistered|Not.?Registered|InvalidRegistration|not a valid FCM|entity was not found/i;

const replySchema = z.object({
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() }).partial()).nullish(),
});

/** Sends through the operator's gateway, which speaks gorush's format. `appId` is the iOS bundle id. */
export function pushGateway(gatewayUrl: string, appId: string): PushSender {
  const url = `${gatewayUrl.replace(/(\/api\/push)?\/*$/, '')}/api/push`;

  // The gateway masks tokens in its reply, so each notification has one token and is matched by its id.
  const inGatewayFormat = ({ id, token, platform, title, message, data }: Push) => ({
    notif_id: id,
    tokens: [token],
    platform: PLATFORM_CODES[platform],
    title,
    message,
    data,
    ...(platform === 'ios' && { topic: appId }),
  });

  return {
    async send(pushes) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: pushes.map(inGatewayFormat) }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
      // It has taken the pushes, so a reply that cannot be read must not cause them to be sent again.
      const logs = replySchema.safeParse(await response.json().catch(() => null)).data?.logs ?? [];
      return logs.flatMap(({ notif_id: id, error = '' }) => (id && DEAD_TOKEN.test(error) ? [id] : []));
    },
  };
}
