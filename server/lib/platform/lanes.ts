import { setTimeout as sleep } from 'node:timers/promises';

/** One way out of the server, fed from rows. */
export interface Lane {
  /** Claims the next batch that is due, and gives the work of sending it. Null when nothing is due. */
  claim(): Promise<(() => Promise<unknown>) | null>;
  /** How long a slow batch may hold up the next. Without it, batches go strictly one after another. */
  patienceMs?: number;
}

/** Runs lanes side by side, each until it has nothing due, so a slow one holds up no other. */
export class Lanes {
  /** The lanes that are running, and whether each was woken again since its last claim began. */
  private readonly awake = new Map<Lane, boolean>();
  private readonly working = new Set<Promise<unknown>>();
  private isStopped = false;

  constructor(private readonly onError: (error: Error) => void) {}

  wake(lane: Lane) {
    const isRunning = this.awake.has(lane);
    this.awake.set(lane, true);
    if (!isRunning) void this.track(this.drain(lane));
  }

  /** Resolves once nothing is being claimed or sent. */
  async idle() {
    while (this.working.size > 0) await Promise.all(this.working);
  }

  /** Claims nothing more, and waits for what is being sent. */
  stop() {
    this.isStopped = true;
    return this.idle();
  }

  private async drain(lane: Lane) {
    try {
      while (this.awake.get(lane) && !this.isStopped) {
        this.awake.set(lane, false);
        const send = await lane.claim();
        if (!send) continue;
        this.awake.set(lane, true);
        const sent = this.track(send());
        await (lane.patienceMs ? Promise.race([sent, sleep(lane.patienceMs, null, { ref: false })]) : sent);
      }
    } finally {
      this.awake.delete(lane);
    }
  }

  private track(work: Promise<unknown>) {
    const tracked: Promise<unknown> = work.catch(this.onError).finally(() => this.working.delete(tracked));
    this.working.add(tracked);
    return tracked;
  }
}
