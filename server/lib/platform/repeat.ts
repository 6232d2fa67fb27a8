import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `work` now and after each pause, never twice at once. Resolves once stopped and the last run has ended. */
export async function repeat(
  work: () => Promise<unknown>,
  { pauseMs, signal, onError }: { pauseMs: number; signal: AbortSignal; onError: (error: unknown) => void },
): Promise<void> {
  while (!signal.aborted) {
    await work().catch(onError);
    await sleep(pauseMs, undefined, { signal }).catch(() => {});
  }
}
