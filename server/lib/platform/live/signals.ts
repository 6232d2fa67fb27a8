import { EventEmitter } from 'node:events';

import { sql } from 'kysely';

import type { LiveEvent } from '@/types/live';

import type { Db } from '../database/tables';
import type { Database } from '../services';

/** What a committed change tells every server, itself included. */
export type Signal =
  | { kind: 'event'; clubId: string; event: LiveEvent; toUserIds?: readonly string[] }
  | { kind: 'access'; userId: string }
  | { kind: 'inbox'; rows: readonly { id: string }[] };

/** `gap` means that signals may have been lost, so nothing derived from them can be trusted. */
export type SignalFeed = EventEmitter<{ signal: [Signal]; gap: [] }>;

export const SIGNAL_CHANNEL = 'club_signals';

// NOTIFY carries under 8,000 bytes, so long lists travel in parts.
export const IDS_PER_PART = 60;

const inParts = <Item>(items: readonly Item[]) =>
  Array.from({ length: Math.ceil(items.length / IDS_PER_PART) }, (_, part) =>
    items.slice(part * IDS_PER_PART, (part + 1) * IDS_PER_PART),
  );

function split(signal: Signal): Signal[] {
  if (signal.kind === 'event' && signal.toUserIds) {
    return inParts(signal.toUserIds).map((toUserIds) => ({ ...signal, toUserIds }));
  }
  return [signal];
}

export async function sendSignals(db: Db, signals: Signal[]) {
  if (signals.length === 0) return;
  await sql`select pg_notify(${SIGNAL_CHANNEL}, payload)
    from json_array_elements_text(${JSON.stringify(signals.flatMap(split))}::json) as payload`.execute(db);
}

export async function hearSignals(database: Database): Promise<SignalFeed> {
  const feed: SignalFeed = new EventEmitter();
  await database.listen(
    SIGNAL_CHANNEL,
    (payload) => feed.emit('signal', JSON.parse(payload)),
    () => feed.emit('gap'),
  );
  return feed;
}
