import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
const SILENCE_MS = 5000;

interface Subscription {
  channel: string;
  onMessage: (payload: string) => void;
  onGap: () => void;
}

/** The one connection that hears NOTIFY. It reconnects by itself and reports the gap. */
export class NotificationListener {
  private readonly subscriptions: Subscription[] = [];
  private client: Promise<pg.Client> | undefined;
  private closed = false;
  private lastRoundTrip: Promise<unknown> = Promise.resolve();
  private queuedRoundTrip: Promise<void> | undefined;

  constructor(private readonly config: pg.ClientConfig) {}

  async listen(subscription: Subscription): Promise<void> {
    const client = await (this.client ??= this.connect());
    this.subscriptions.push(subscription);
    await client.query(`listen ${pg.escapeIdentifier(subscription.channel)}`);
  }

  /** A round trip already under way may predate the caller's commit, so callers share the next one. */
  caughtUp(): Promise<void> {
    if (!this.queuedRoundTrip) {
      this.queuedRoundTrip = this.lastRoundTrip.then(async () => {
        // Requests that arrived together get here within one turn of the event loop.
        await nextTurn();
        this.queuedRoundTrip = undefined;
        await this.roundTrip();
      });
      this.lastRoundTrip = this.queuedRoundTrip.catch(() => {});
    }
    return this.queuedRoundTrip;
  }

  async close(): Promise<void> {
    this.closed = true;
    await (await this.client?.catch(() => undefined))?.end();
  }

  /** A connection that the network has silently dropped is ended, which fails the query and starts a new one. */
  private async roundTrip(): Promise<void> {
    const client = await this.client;
    const deadline = setTimeout(() => client?.connection.stream.destroy(), SILENCE_MS);
    await client?.query('').finally(() => clearTimeout(deadline));
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client(this.config);
    // Every failure is followed by 'end', which is where reconnecting starts.
    client.on('error', () => {});
    client.on('notification', ({ channel, payload = '' }) => {
      for (const subscription of this.subscriptions) {
        if (subscription.channel === channel) subscription.onMessage(payload);
      }
    });
    try {
      await client.connect();
      for (const { channel } of this.subscriptions)
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => void this.reconnect());
    return client;
  }

  private async reconnect(): Promise<void> {
    while (!this.closed) {
      const client = await this.connect().catch(() => sleep(RECONNECT_DELAY_MS));
      if (!client) continue;
      if (this.closed) return client.end();
      this.client = Promise.resolve(client);
      for (const { onGap } of this.subscriptions) onGap();
      return;
    }
  }
}
