import type { Db } from '@/server/lib/platform/database/tables';
import { rosterEndpoints } from '@/types/endpoints/roster';

import type { Demo } from './demo';

const FROM_THE_OLD_LIST = [
  { name: 'Bruno Alcaraz', email: 'bruno.alcaraz@example.com', level: 'advanced', rating: 1180 },
  { name: 'Carla Benedetti', email: 'carla.benedetti@example.com', level: 'intermediate', rating: 1040 },
  { name: 'Jonas Weiß', email: 'jonas.weiss@example.com', level: 'intermediate' },
  { name: 'Šime Kovač', email: 'sime.kovac@example.com', level: 'beginner' },
] as const;

/** Confirms the logins' addresses, which no code can reach, and lists a few people who have yet to join. */
export async function seedRoster({ call, admin, member, today }: Demo, db: Db) {
  await db
    .updateTable('users')
    .set({ emailProvenAt: today.toISOString() })
    .where('id', 'in', [admin.id, member.id])
    .execute();
  await call(admin, rosterEndpoints.add, { rows: [...FROM_THE_OLD_LIST], mail: false });
}
