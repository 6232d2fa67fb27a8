import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Piscina } from 'piscina';

import { fitsPasswordHash } from '@/types/account';

const COST = 10;

// A well-formed hash that no password has. Comparing with it makes an unknown address as slow as a known one.
const DECOY_HASH = `$2b$${COST}$${'.'.repeat(53)}`;

// Hashing on the main thread would stall every other request.
const workers = new Piscina({
  filename: path.join(__dirname, 'passwordWorker.cjs'),
  execArgv: [],
  minThreads: 0,
  maxThreads: Math.min(4, Math.max(1, Math.floor(availableParallelism() / 2))),
  // When the cores are all busy, the main thread goes first.
  niceIncrement: 10,
  idleTimeout: 10_000,
});

export const hashPassword = (password: string): Promise<string> =>
  workers.run({ password, cost: COST }, { name: 'hash' });

export const passwordMatches = async (password: string, hash?: string | null): Promise<boolean> =>
  fitsPasswordHash(password) && workers.run({ password, hash: hash ?? DECOY_HASH }, { name: 'compare' });
