import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { MembershipStatus, Role } from '@/types/clubs';

import type { SignedIn } from '../context';
import type { Db } from '../database/tables';
import { Memory } from '../live/memory';
import type { SignalFeed } from '../live/signals';
import type { Services } from '../services';

const REMEMBERED_USERS = 20_000;

export interface Caller extends SignedIn {
  memberships: { clubId: string; role: Role; status: MembershipStatus }[];
}

async function loadAccess(db: Db, userId: string) {
  const { sessions, memberships } = await db
    .selectNoFrom([
      jsonArrayFrom(db.selectFrom('sessions').select(['id', 'expiresAt']).where('userId', '=', userId)).as(
        'sessions',
      ),
      jsonArrayFrom(
        db.selectFrom('memberships').select(['clubId', 'role', 'status']).where('userId', '=', userId),
      ).as('memberships'),
    ])
    .executeTakeFirstOrThrow();
  return { expiries: new Map(sessions.map(({ id, expiresAt }) => [id, Date.parse(expiresAt)])), memberships };
}

/** Answers who is calling from memory, which `reviewAccess` clears on every server. */
export class Callers {
  private readonly memory: Memory<Awaited<ReturnType<typeof loadAccess>>>;

  constructor(
    private readonly services: Services,
    feed: SignalFeed,
  ) {
    this.memory = new Memory(feed, REMEMBERED_USERS);
    feed.on('signal', (signal) => signal.kind === 'access' && this.memory.forget(signal.userId));
  }

  /** Null when the session has ended. Afterwards, every memory reflects each change acknowledged before. */
  async find({ userId, sessionId }: SignedIn): Promise<Caller | null> {
    const { database, clock } = this.services;
    await database.caughtUp();
    const { expiries, memberships } = await this.memory.recall(userId, () => loadAccess(database.db, userId));
    return (expiries.get(sessionId) ?? 0) > clock().getTime() ? { userId, sessionId, memberships } : null;
  }
}
