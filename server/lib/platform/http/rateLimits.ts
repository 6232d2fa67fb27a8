import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { refusal } from '../refusal';

/** The caller's address. One holder of IPv6 has a whole /64 of them, which counts as one. */
export const networkOf = (request: FastifyRequest) => normalizeIP(request.ip, 64);

/** A club shares one Wi-Fi address, so the tight limits are per account and the one per address is wide. */
export async function createRateLimits(api: FastifyInstance, factor: number) {
  await api.register(rateLimit, { global: false, cache: 100_000 });

  const limit = (max: number, timeWindow: string) => {
    const keys = new WeakMap<FastifyRequest, string>();
    const count = api.createRateLimit({
      max: Math.ceil(max * factor),
      timeWindow,
      keyGenerator: (request) => keys.get(request) ?? networkOf(request),
    });
    return async (request: FastifyRequest, key?: string) => {
      if (key) keys.set(request, key);
      const counted = await count(request);
      if (!counted.isAllowed && counted.isExceeded) {
        throw refusal('rate_limited', { seconds: Math.max(1, counted.ttlInSeconds) });
      }
    };
  };

  return {
    perUser: limit(1200, '1 minute'),
    perAddress: limit(600, '1 minute'),
    badTokens: limit(600, '1 minute'),
    uploads: limit(120, '1 hour'),
  };
}

export type RateLimits = Awaited<ReturnType<typeof createRateLimits>>;
