import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { MembershipStatus, Role } from '@/types/clubs';

import type { SignedIn } from '../context';
import { manyRows } from '../database/manyRows';
import { unplanned } from '../database/statements';
import type { Db } from '../database/tables';
import { Memory } from '../live/memory';
import type { SignalFeed } from '../live/signals';
import type { Services } from '../services';
import { inBatches } from '../turns';
import { readToken } from './tokens';

const REMEMBERED_USERS = 20_000;
const USERS_PER_QUERY = 200;

export interface Caller extends SignedIn {
  memberships: { clubId: string; role: Role; status: MembershipStatus }[];
}

interface UserAccess extends Pick<Caller, 'memberships'> {
  /** By session, as a Unix time. */
  expiries: Record<string, number> | null;
  isDeleted: boolean;
}

/** A row for each id, in their order. */
const loadAccess = (db: Db, userIds: string[]) =>
  manyRows<UserAccess>(
    db,
    sql`select
        (select json_object_agg(id, extract(epoch from expires_at) * 1000) from sessions where user_id = wanted)
          as expiries,
        (select coalesce(json_agg(json_build_object('clubId', club_id, 'role', role, 'status', status)), '[]')
          from memberships where user_id = wanted) as memberships,
        coalesce((select deletion_requested_at is not null from users where id = wanted), false) as "isDeleted"
      from unnest(${unplanned(userIds, 'uuid[]')}) with ordinality as ids (wanted, place) order by place`,
  );

/** Answers who is calling from memory, which `reviewAccess` clears on every server. */
export class Callers {
  private readonly memory: Memory<UserAccess>;
  // A signature stays right for good. Whether its session still stands is asked at every request.
  private readonly verifiedTokens = new LRUCache<string, SignedIn>({ max: REMEMBERED_USERS });
  // After a restart every phone comes back at once, and a query for each would hold up everyone else.
  private readonly load = inBatches(USERS_PER_QUERY, (userIds: string[]) =>
    loadAccess(this.services.database.db, userIds),
  );

  constructor(
    private readonly services: Services,
    feed: SignalFeed,
  ) {
    this.memory = new Memory(feed, REMEMBERED_USERS);
    feed.on('signal', (signal) => signal.kind === 'access' && this.memory.forget(signal.userId));
  }

  readToken(token = ''): SignedIn | null {
    const known = this.verifiedTokens.get(token);
    if (known) return known;
    const signedIn = readToken(this.services.settings, token);
    if (signedIn) this.verifiedTokens.set(token, signedIn);
    return signedIn;
  }

  /** Null when the session has ended. Afterwards, every memory reflects each change acknowledged before. */
  async find({ userId, sessionId }: SignedIn): Promise<Caller | null> {
    await this.services.database.caughtUp();
    const { expiries, memberships } = await this.accessOf(userId);
    const isLive = (expiries?.[sessionId] ?? 0) > this.services.clock().getTime();
    return isLive ? { userId, sessionId, memberships } : null;
  }

  async isDeleted(userId: string) {
    return (await this.accessOf(userId)).isDeleted;
  }

  private accessOf(userId: string) {
    return this.memory.recall(userId, () => this.load(userId));
  }
}
