import type { FastifyBaseLogger } from 'fastify';

import { type Channel, claimDeliveries, loadDeliveries, settleDeliveries, spreadNotices } from './deliveries';
import { mailChannel } from './mailChannel';
import { browserChannel, gatewayChannel } from './pushChannels';
import { momentOf } from '../../platform/context';
import { type Lane, Lanes } from '../../platform/lanes';
import type { SignalFeed } from '../../platform/live/signals';
import { claimQueuedMails } from '../../platform/mail/queue';
import type { Receipt, Services } from '../../platform/services';

/** One line for each cause, however many failed for it. */
function logFailures(log: FastifyBaseLogger, channel: string, receipts: Map<string, Receipt>) {
  const causes = [...receipts.values()].flatMap((receipt) => ('cause' in receipt ? receipt.cause : []));
  for (const cause of new Set(causes)) {
    log.error(
      { channel, count: causes.filter((other) => other === cause).length },
      `Not delivered: ${cause}`,
    );
  }
}

/**
 * Takes notices to members whose app is closed. It starts at each commit that wrote one, and at each `wake`,
 * which finds what has fallen due since.
 */
export function startCourier(services: Services, feed: SignalFeed, log: FastifyBaseLogger) {
  const { database, clock, mailer, pushSender } = services;
  const moment = () => momentOf(database.db, clock());
  const lanes = new Lanes((error) => log.error({ job: 'delivery' }, error.stack));

  const laneOf = (channel: Channel): Lane => ({
    patienceMs: channel.patienceMs,
    async claim() {
      const claimedIds = await claimDeliveries(moment(), channel);
      if (claimedIds.length === 0) return null;
      return async () => {
        const deliveries = await loadDeliveries(moment(), claimedIds);
        const receipts = await channel.send(deliveries);
        logFailures(log, channel.name, receipts);
        await settleDeliveries(moment(), claimedIds, deliveries, receipts);
      };
    },
  });

  const channels = [
    browserChannel(services),
    ...(pushSender ? [gatewayChannel(pushSender, clock)] : []),
    ...(mailer ? [mailChannel(mailer, services.settings)] : []),
  ].map((channel) => ({ name: channel.name, lane: laneOf(channel) }));

  const newNotices: Lane = {
    async claim() {
      const names = await spreadNotices(moment(), services);
      for (const { name, lane } of channels) if (names.includes(name)) lanes.wake(lane);
      return null;
    },
  };

  const queuedMail: Lane = {
    async claim() {
      const send = mailer && (await claimQueuedMails(moment, mailer));
      return send && (async () => logFailures(log, 'mail', await send()));
    },
  };

  feed.on('signal', ({ kind }) => kind === 'inbox' && lanes.wake(newNotices));

  return {
    wake: () =>
      [newNotices, queuedMail, ...channels.map(({ lane }) => lane)].forEach((lane) => lanes.wake(lane)),
    idle: () => lanes.idle(),
    stop: () => lanes.stop(),
  };
}

export type Courier = ReturnType<typeof startCourier>;
