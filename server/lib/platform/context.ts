import type { Club, Role } from '@/types/clubs';
import type { LiveEvent } from '@/types/live';

import type { Db } from './database/tables';
import type { Signal } from './live/signals';

/** The database and the one instant at which a request or job is decided. */
export interface Moment {
  db: Db;
  now: Date;
  nowIso: string;
}

export interface SignedIn {
  userId: string;
  sessionId: string;
}

export interface ClubReading extends Moment {
  club: Club;
}

export interface MemberReading extends ClubReading, SignedIn {
  role: Role;
}

/** A transaction in progress. `db` is the transaction: the outer handle would wait for it for ever. */
export interface Change extends Moment {
  /** Queues a signal, which every server hears if and when the transaction commits. */
  signal(signal: Signal): void;
  /** Takes over a write that has been sent and whose answer is not needed. The commit follows it, and fails with it. */
  leaveToCommit(write: Promise<unknown>): void;
}

export interface UserChange extends Change, SignedIn {}

/** A transaction that holds one club's lock, or the locks of those parts of it that it touches. */
export interface ClubChange extends Change, ClubReading {
  /** After commit, sends a live event to the club's active members, or only to the given ones. */
  publish(event: LiveEvent, toUserIds?: readonly string[]): void;
}

export interface MemberChange extends ClubChange, MemberReading {}

export const momentOf = (db: Db, now: Date): Moment => ({ db, now, nowIso: now.toISOString() });
