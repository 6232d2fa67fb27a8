import type { KeyObject } from 'node:crypto';

import type { Db } from './database/tables';

export interface Database {
  db: Db;
  /** Whether it runs several transactions at once. */
  isParallel: boolean;
  /** Gives `work` one connection, on which queries that start together share a round trip and run in order. */
  withConnection<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** The same for work that only reads, and so shares the connection with all that waits for one just then. */
  readTogether<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  /** Hears NOTIFY on a channel. `onGap` fires once listening resumes after messages may have been missed. */
  listen(channel: string, onMessage: (payload: string) => void, onGap: () => void): Promise<void>;
  /** Resolves once every NOTIFY committed before the call has reached the listeners. */
  caughtUp(): Promise<void>;
  close(): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Where a mail program's own unsubscribe button posts to (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Rejects with a `MailFailure`. */
  send(mail: Mail): Promise<void>;
  /** Erases the mail to an address that this server itself still holds. */
  forget(address: string): Promise<void>;
}

/** What became of a push or a mail. A `cause` names no person, address or token, so it can be logged. */
export type Receipt =
  | { status: 'taken' }
  /** The device or address no longer exists. */
  | { status: 'gone' }
  | { status: 'later'; cause: string; afterSeconds?: number }
  /** Trying again would not help. */
  | { status: 'refused'; cause: string };

export interface PhonePush {
  id: string;
  token: string;
  platform: 'ios' | 'android';
  /** The token is from Apple's sandbox, as a development build's is. */
  sandbox: boolean;
  title: string;
  message: string;
  data: Record<string, string>;
  /** A second push with the same tag replaces the first. */
  tag: string;
  unread: number;
  expiresAt: string;
}

export interface PushSender {
  /** Resolves to a receipt for each push, by its id. */
  send(pushes: PhonePush[]): Promise<Map<string, Receipt>>;
}

export interface Settings {
  signingKey: KeyObject;
  rateLimitFactor: number;
  publicUrl?: string;
  operatorContact?: string;
  /** Private addresses that browser pushes may go to. */
  webPushAllow?: string[];
}

/** Everything that the app needs from outside. */
export interface Services {
  database: Database;
  clock: () => Date;
  /** Null when this server cannot send mail. */
  mailer: Mailer | null;
  /** Null without a push gateway. */
  pushSender: PushSender | null;
  settings: Settings;
}

/** Timed work. It finds what is due from rows, so it is safe to run at any time, on any number of servers. */
export type Job = (services: Services) => Promise<unknown>;
