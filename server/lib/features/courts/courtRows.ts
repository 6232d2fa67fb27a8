import type { Db } from '../../platform/database/tables';

export const COURT_COLUMNS = ['id', 'name', 'surface', 'active', 'indoor', 'hours'] as const;

export const courtsOf = (db: Db, clubId: string) =>
  db.selectFrom('courts').select(COURT_COLUMNS).where('clubId', '=', clubId).orderBy('seq').execute();
