import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Club } from '@/types/clubs';

import type { Db } from '../database/tables';
import { notFound } from '../refusal';
import type { Database } from '../services';

export const findClub = (db: Db, clubId: string): Promise<Club | undefined> =>
  db.selectFrom('clubs').selectAll().where('id', '=', clubId).executeTakeFirst();

/** Changes whenever the club's row is written. */
export const CLUB_VERSION = sql<string>`clubs.xmin`;

const REMEMBERED_CLUBS = 2000;
const remembered = new WeakMap<Database, LRUCache<string, Club>>();

/** The club of a change that has just read its version, which spares parsing the whole row for each. */
export async function clubAt(database: Database, db: Db, clubId: string, version: string) {
  const clubs = remembered.get(database) ?? new LRUCache<string, Club>({ max: REMEMBERED_CLUBS });
  const key = `${clubId} ${version}`;
  const club = clubs.get(key) ?? (await findClub(db, clubId));
  if (!club) throw notFound();
  remembered.set(database, clubs.set(key, club));
  return club;
}
