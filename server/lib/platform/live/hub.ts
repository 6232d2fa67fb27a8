import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';

import { closeCodes, type LiveEvent } from '@/types/live';

import type { Callers } from '../access/callers';
import type { SignedIn } from '../context';
import type { Db } from '../database/tables';
import type { Services } from '../services';
import type { Signal, SignalFeed } from './signals';

const SOCKETS_PER_USER = 20;
const MAX_UNSENT_BYTES = 1_000_000;
const EVERYONE = '';
const TRY_AGAIN_LATER = 1013;

interface Listener extends SignedIn {
  socket: WebSocket;
  clubId: string;
  /** Null until the first check of their access has answered. */
  status: 'pending' | 'active' | null;
  /** The latest check; an earlier one that answers late is ignored. */
  review?: Promise<unknown>;
}

type InboxRow = Extract<LiveEvent, { type: 'notification.created' }>['notification'] & { userId: string };

/** Reads a notice's inbox rows, for those of its readers who are listening. */
type ReadInbox = (db: Db, id: string, isListening: (userId: string) => boolean) => Promise<InboxRow[]>;

const encode = (event: LiveEvent) => Buffer.from(JSON.stringify(event));

/** Sends to a socket, or drops it if it has stopped reading. */
function deliver(socket: WebSocket, message: Buffer) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(message, { binary: false });
}

export const sendEvent = (socket: WebSocket, event: LiveEvent) => deliver(socket, encode(event));

/** Files a listener under an id until its socket closes. */
function enrol(index: Map<string, Set<Listener>>, id: string, listener: Listener) {
  const listeners = index.get(id) ?? new Set();
  index.set(id, listeners.add(listener));
  listener.socket.once('close', () => {
    listeners.delete(listener);
    if (listeners.size === 0) index.delete(id);
  });
}

/** This server's signed-in sockets, and who may hear what. */
export class Hub {
  private readonly byClub = new Map<string, Set<Listener>>();
  private readonly byUser = new Map<string, Set<Listener>>();
  /** When there was last something to tell, by club, by user, or to anyone. */
  private readonly lastNews = new Map([[EVERYONE, performance.now()]]);
  // Signals are handled in order, so no event overtakes the revocation that came before it.
  private handled: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly callers: Callers,
    private readonly readInbox: ReadInbox,
    feed: SignalFeed,
    log: FastifyBaseLogger,
  ) {
    const inTurn = (work: () => Promise<unknown>) => {
      this.handled = this.handled.then(work).catch((error: Error) => log.warn(error.message));
    };
    feed.on('signal', (signal) => {
      const subject =
        signal.kind === 'event' ? signal.clubId : signal.kind === 'access' ? signal.userId : EVERYONE;
      this.lastNews.set(subject, performance.now());
      inTurn(() => this.handle(signal));
    });
    feed.on('gap', () => {
      this.lastNews.set(EVERYONE, performance.now());
      const everyone = [...this.byUser.values()].flatMap((listeners) => [...listeners]);
      inTurn(() => Promise.all(everyone.map((listener) => this.review(listener, { type: 'resync' }))));
    });
  }

  async admit(socket: WebSocket, clubId: string, signedIn: SignedIn) {
    if (
      this.listenersOf(signedIn.userId).length >=
      SOCKETS_PER_USER * this.services.settings.rateLimitFactor
    ) {
      return socket.close(closeCodes.tooMany);
    }
    const listener: Listener = { ...signedIn, socket, clubId, status: null };
    enrol(this.byClub, clubId, listener);
    enrol(this.byUser, signedIn.userId, listener);
    await this.review(listener);
  }

  private quietFor({ clubId, userId }: Listener) {
    const times = [EVERYONE, clubId, userId].map((subject) => this.lastNews.get(subject) ?? 0);
    return Math.floor(performance.now() - Math.max(...times));
  }

  private listenersOf(userId: string) {
    return [...(this.byUser.get(userId) ?? [])];
  }

  private async handle(signal: Signal) {
    if (signal.kind === 'access') {
      const news: LiveEvent = { type: 'data.changed', topics: ['me'], ids: [] };
      await Promise.all(this.listenersOf(signal.userId).map((listener) => this.review(listener, news)));
    } else if (signal.kind === 'inbox') {
      for (const { id } of signal.rows) await this.passOnNotice(id);
    } else {
      let message;
      const audience =
        signal.toUserIds?.flatMap((id) => this.listenersOf(id)) ?? this.byClub.get(signal.clubId) ?? [];
      for (const { socket, clubId, status } of audience) {
        if (status === 'active' && clubId === signal.clubId)
          deliver(socket, (message ??= encode(signal.event)));
      }
    }
  }

  private async passOnNotice(id: string) {
    if (this.byUser.size === 0) return;
    const rows = await this.readInbox(this.services.database.db, id, (userId) => this.byUser.has(userId));
    for (const { userId, ...notification } of rows) {
      for (const { socket, status } of this.listenersOf(userId)) {
        if (status) sendEvent(socket, { type: 'notification.created', notification });
      }
    }
  }

  /** Checks a listener's sign-in and membership, then closes the socket or passes `news` on. */
  private async review(listener: Listener, news?: LiveEvent) {
    const { socket } = listener;
    const review = (listener.review = this.callers.find(listener));
    const caller = await review.catch(() => socket.close(TRY_AGAIN_LATER));
    if (listener.review !== review) return;
    if (!caller) return socket.close(closeCodes.signedOut);

    const status = caller.memberships.find(({ clubId }) => clubId === listener.clubId)?.status;
    const firstAnswer = listener.status === null;
    if (news && !firstAnswer && status !== 'pending') sendEvent(socket, news);
    if (status !== 'active' && status !== 'pending') return socket.close(closeCodes.notAMember);
    listener.status = status;
    if (firstAnswer) sendEvent(socket, { type: 'ready', quietMs: this.quietFor(listener) });
  }
}
