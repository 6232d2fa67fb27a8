import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { Letter } from './letters';
import type { Mailer } from '../../platform/services';

const PATIENCE_MS = 2500;

/** Sends a mail that a request waits for. A slow mail server gets the rest of its time after the reply. */
export function mailPromptly(mailer: Mailer, log: FastifyBaseLogger, to: string, letter: Letter) {
  const sending = mailer.send({ to, ...letter }).then(
    () => 'sent' as const,
    (failure: Error) => {
      log.error(`A mail could not be sent: ${failure.message}`);
      return 'failed' as const;
    },
  );
  return Promise.race([sending, sleep(PATIENCE_MS, 'underWay' as const, { ref: false })]);
}
