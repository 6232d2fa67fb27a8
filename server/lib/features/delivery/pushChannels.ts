import { setImmediate as nextTurn } from 'node:timers/promises';

import type { BrowserAlert } from '@/types/devices';

import { alertFor } from './alerts';
import type { Channel, Delivery } from './deliveries';
import { pushKeysOf } from './pushKeys';
import { secondsAfter } from '../../platform/dueRows';
import { browserPushSender } from '../../platform/push/browser';
import { PUSHES_PER_REQUEST } from '../../platform/push/gateway';
import type { PhonePush, PushSender, Receipt, Services, Settings } from '../../platform/services';

const PACE = { batchSize: PUSHES_PER_REQUEST, claimSeconds: 20, patienceMs: 500 };
const LONGEST_KEPT_SECONDS = 2 * 86_400;

/** How long a push service keeps a push for a device that is switched off. */
const keepSecondsOf = ({ pastAt }: Delivery, now: Date) =>
  Math.max(
    1,
    Math.min(
      LONGEST_KEPT_SECONDS,
      pastAt ? Math.floor((Date.parse(pastAt) - now.getTime()) / 1000) : Infinity,
    ),
  );

/** Apple refuses a subject on localhost, and browsers allow a push there only while someone tries the server out. */
const subjectOf = ({ publicUrl }: Settings) =>
  publicUrl?.startsWith('https:') ? publicUrl : 'mailto:operator@example.org';

export function browserChannel({ database, settings, clock }: Services): Channel {
  let sendPush: ReturnType<typeof browserPushSender> | undefined;
  return {
    ...PACE,
    name: 'browser',
    async send(deliveries) {
      const allowed = settings.webPushAllow ?? [];
      sendPush ??= browserPushSender({
        ...(await pushKeysOf(database.db)),
        subject: subjectOf(settings),
        allowed,
      });
      const receipts: Promise<[string, Receipt]>[] = [];
      for (const delivery of deliveries) {
        const { id, token, keys, notificationId, language, unread, urgent } = delivery;
        if (!token || !keys) continue;
        const { title, message, url } = alertFor(delivery, settings.publicUrl);
        const alert: BrowserAlert = {
          title,
          body: message,
          url,
          tag: notificationId,
          lang: language,
          unread,
        };
        const push = { endpoint: token, keys, payload: JSON.stringify(alert), isUrgent: urgent };
        receipts.push(
          sendPush({ ...push, keepSeconds: keepSecondsOf(delivery, clock()) }).then((receipt) => [
            id,
            receipt,
          ]),
        );
        // Each push is encrypted on this thread, so requests get their turn in between.
        await nextTurn();
      }
      return new Map(await Promise.all(receipts));
    },
  };
}

function phonePushOf(delivery: Delivery, now: Date): PhonePush[] {
  const { id, token, platform, sandbox, type, params, notificationId, unread } = delivery;
  if (!token || !platform || platform === 'web') return [];
  const { title, message, data } = alertFor(delivery);
  // Push services take only flat strings.
  const strings = Object.entries({ ...params, ...data, type }).map(([name, value]) => [name, String(value)]);
  return [
    {
      id,
      token,
      platform,
      sandbox: sandbox === true,
      title,
      message,
      data: Object.fromEntries(strings),
      tag: notificationId,
      unread,
      expiresAt: secondsAfter(now, keepSecondsOf(delivery, now)),
    },
  ];
}

export const gatewayChannel = (gateway: PushSender, clock: () => Date): Channel => ({
  ...PACE,
  name: 'gateway',
  send: (deliveries) => gateway.send(deliveries.flatMap((delivery) => phonePushOf(delivery, clock()))),
});
