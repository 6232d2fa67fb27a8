import type { FastifyBaseLogger, FastifyRequest } from 'fastify';

import { fingerprint } from '../../platform/access/seals';
import { networkOf } from '../../platform/http/rateLimits';
import type { Settings } from '../../platform/services';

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
