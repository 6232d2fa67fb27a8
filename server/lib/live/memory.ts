import { LRUCache } from 'lru-cache';

import type { Topic } from '@/types/topics';

import type { SignalFeed } from './signals';

/** Remembers loads, those in flight too, so forgetting a key also disowns a load that began too early. */
export class Memory<Value> {
  private readonly loads: LRUCache<string, Promise<Value>>;

  constructor(feed: SignalFeed, max: number) {
    this.loads = new LRUCache({ max });
    feed.on('gap', () => this.loads.clear());
  }

  recall(key: string, load: () => Promise<Value>) {
    let loading = this.loads.get(key);
    if (!loading) {
      loading = load();
      this.loads.set(key, loading);
      loading.catch(() => this.forget(key));
    }
    return loading;
  }

  forget(key: string) {
    this.loads.delete(key);
  }
}

/**
 * Remembers something about each club until a change to `topic` or to the club itself is announced.
 * On the grid's topic the key is the day, which a `slot.changed` forgets alone.
 */
export function clubMemory<Value>(feed: SignalFeed, topic: Topic, max: number) {
  const memory = new Memory<Value>(feed, max);
  const generations = new Map<string, number>();
  const keyOf = (clubId: string, key: string) => `${clubId} ${generations.get(clubId)} ${key}`;

  feed.on('signal', (signal) => {
    if (signal.kind !== 'event') return;
    const { clubId, event } = signal;
    if (event.type === 'slot.changed' && topic === 'grid') memory.forget(keyOf(clubId, event.date));
    const allStale =
      (event.type === 'ranking.changed' && topic === 'ranking') ||
      (event.type === 'data.changed' && event.topics.some((stale) => stale === topic || stale === 'club'));
    if (allStale) generations.set(clubId, (generations.get(clubId) ?? 0) + 1);
  });

  return (clubId: string, key: string, load: () => Promise<Value>) => memory.recall(keyOf(clubId, key), load);
}
