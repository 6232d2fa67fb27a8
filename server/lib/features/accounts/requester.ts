import { createHmac } from 'node:crypto';

import type { FastifyBaseLogger, FastifyRequest } from 'fastify';

import { networkOf } from '../../platform/http/rateLimits';
import type { Settings } from '../../platform/services';

/** Stands for a text in the database without giving it away. */
export const fingerprint = ({ signingKey }: Settings, text: string) =>
  createHmac('sha256', signingKey).update(text).digest('base64url');

/** Whoever is trying to get in. */
export interface Requester {
  /** A fingerprint of their IP address, or of its /64 for IPv6. */
  network: string;
  log: FastifyBaseLogger;
}

export const requesterOf = (settings: Settings, request: FastifyRequest): Requester => ({
  network: fingerprint(settings, networkOf(request)),
  log: request.log,
});
