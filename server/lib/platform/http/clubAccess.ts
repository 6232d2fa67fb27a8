import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { MembershipStatus, Role } from '@/types/clubs';
import type { Access } from '@/types/endpoint';
import { idSchema } from '@/types/fields';

import type { Caller } from '../access/callers';
import type { Db } from '../database/tables';
import { refusal } from '../refusal';
import { TABLES_BY_FIELD } from './clubFields';

// A row never moves to another club, so these answers cannot go stale.
const clubOfRow = new LRUCache<string, string>({ max: 20_000 });

async function clubNamedIn(db: Db, input: Record<string, unknown>) {
  for (const [field, value] of Object.entries(input)) {
    const table = TABLES_BY_FIELD.get(field);
    const id = (table || field === 'clubId') && idSchema.safeParse(value).data;
    if (!id) continue;
    if (!table) return id;
    if (!clubOfRow.has(id)) {
      const owner = sql<{ clubId: string }>`select club_id from ${sql.table(table)} where id = ${id}`;
      clubOfRow.set(id, (await owner.execute(db)).rows[0]?.clubId);
    }
    const clubId = clubOfRow.get(id);
    if (!clubId) throw refusal('not_found');
    return clubId;
  }
}

/** The role in which a member may use a route, or why they may not. */
export function roleFor(access: Access, membership?: { role: Role; status: MembershipStatus }) {
  if (membership?.status !== 'active') return refusal('not_a_member');
  return access === 'admin' && membership.role !== 'admin' ? refusal('admins_only') : membership.role;
}

/** The club that a request is about: the one its input names, else its header's, else the caller's only one. */
export async function chooseClub(db: Db, caller: Caller, input: Record<string, unknown>, header: unknown) {
  const active = caller.memberships.filter(({ status }) => status === 'active');
  if (active.length === 0) throw refusal('not_a_member');
  const named = await clubNamedIn(db, input);
  const wanted = named ?? (typeof header === 'string' ? header.toLowerCase() : '');
  if (!wanted && active.length > 1) throw refusal('club_needed');
  const membership = wanted ? active.find(({ clubId }) => clubId === wanted) : active[0];
  if (!membership) throw refusal(named && !input.clubId ? 'not_found' : 'not_a_member');
  return membership;
}
