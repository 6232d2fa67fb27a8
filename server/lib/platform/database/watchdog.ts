import { Worker } from 'node:worker_threads';

import { sql } from 'kysely';

import { repeat } from '../repeat';
import type { Db } from './tables';

const PATIENCE_SECONDS = 30;
const LONG_PATIENCE_SECONDS = 1800;

/** The seconds since the embedded database last answered, and how many it may take. */
const [SILENCE, PATIENCE] = [0, 1];
const seconds = new Int32Array(new SharedArrayBuffer(8));

// A thread of its own, since the demo's database runs on the main one. It counts its ticks and reads no clock,
// so a machine that wakes from sleep is not taken for a stuck one.
const WATCHER = `
  const { workerData: seconds } = require('node:worker_threads');
  setInterval(() => {
    if (Atomics.add(seconds, ${SILENCE}, 1) < Atomics.load(seconds, ${PATIENCE})) return;
    require('node:fs').writeSync(2, 'The embedded database has stopped answering, so the server ends.\\n');
    process.kill(process.pid, 'SIGKILL');
  }, 1000);`;

export const noteAnswer = () => Atomics.store(seconds, SILENCE, 0);

/** For upkeep whose statements may rightly take minutes on a large club. */
export async function withLongPatience(work: () => Promise<void>) {
  const usual = Atomics.exchange(seconds, PATIENCE, LONG_PATIENCE_SECONDS);
  await work().finally(() => Atomics.store(seconds, PATIENCE, usual));
}

/** Until stopped, ends the process if the embedded database falls silent. Nothing but a restart brings it back. */
export async function watchEmbedded(db: Db, signal: AbortSignal, patienceSeconds = PATIENCE_SECONDS) {
  Atomics.store(seconds, PATIENCE, patienceSeconds);
  const watcher = new Worker(WATCHER, { eval: true, workerData: seconds, execArgv: [] });
  await repeat(() => sql`select`.execute(db), { pauseMs: 1000, signal, onError: () => {} });
  await watcher.terminate();
}
