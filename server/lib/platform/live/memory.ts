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
    return this.loads.get(key) ?? this.keep(key, load());
  }

  /** Brings a value up to date, if it is held. */
  amend(key: string, change: (value: Value) => Value) {
    const loading = this.loads.peek(key);
    if (loading) void this.keep(key, loading.then(change));
  }

  forget(key: string) {
    this.loads.delete(key);
  }

  private keep(key: string, loading: Promise<Value>) {
    this.loads.set(key, loading);
    loading.catch(() => this.forget(key));
    return loading;
  }
}

/**
 * Remembers something about each club until a change to `topic`, the club or a member's profile is announced.
 * On the grid's topic the key is the day, which a `slot.changed` forgets alone.
 */
export function clubMemory<Value>(feed: SignalFeed, topic: Topic, max: number) {
  const memory = new Memory<Value>(feed, max);
  const generations = new Map<string, number>();
  const keyOf = (clubId: string, key: string) => `${clubId} ${generations.get(clubId)} ${key}`;

  const outdates = (changed: Topic) => [topic, 'club', 'people'].includes(changed);
  feed.on('signal', (signal) => {
    if (signal.kind !== 'event') return;
    const { clubId, event } = signal;
    if (event.type === 'slot.changed' && topic === 'grid') memory.forget(keyOf(clubId, event.date));
    const allStale = event.type === 'data.changed' && event.topics.some(outdates);
    if (allStale) generations.set(clubId, (generations.get(clubId) ?? 0) + 1);
  });

  return (clubId: string, key: string, load: () => Promise<Value>) => memory.recall(keyOf(clubId, key), load);
}
