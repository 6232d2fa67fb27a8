import type { Club } from '@/types/clubs';

import type { Db } from '../database/tables';

export const findClub = (db: Db, clubId: string): Promise<Club | undefined> =>
  db.selectFrom('clubs').selectAll().where('id', '=', clubId).executeTakeFirst();
