import type { Court, CourtFields } from '@/types/courts';
import { COURTS_MAX } from '@/types/courts';

import type { ClubChange, ClubReading, MemberChange } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { notFound, refusal } from '../../platform/refusal';
import { auditEach } from '../audit';

const COURT_COLUMNS = ['id', 'name', 'surface', 'active', 'indoor', 'hours'] as const;

export const courtsOf = (db: Db, clubId: string) =>
  db.selectFrom('courts').select(COURT_COLUMNS).where('clubId', '=', clubId).orderBy('seq').execute();

export const listCourts = async ({ db, club }: ClubReading) => ({
  items: await courtsOf(db, club.id),
  nextCursor: null,
});

export const findCourt = ({ db, club }: ClubReading, id: string) =>
  db
    .selectFrom('courts')
    .select(COURT_COLUMNS)
    .where((where) => where.and({ id, clubId: club.id }))
    .executeTakeFirstOrThrow(notFound);

const byLetters = new Intl.Collator('en', { sensitivity: 'base' });

function requireNewName(name: string, others: Pick<Court, 'name'>[]) {
  if (others.some((other) => byLetters.compare(other.name, name) === 0)) {
    throw refusal('court_name_taken', { field: 'name' });
  }
}

const columnsOf = ({ name, surface, indoor, hours }: CourtFields) => ({
  name,
  surface: surface || null,
  indoor: indoor ?? false,
  hours: JSON.stringify(hours ?? []),
});

export async function addCourts(change: MemberChange, wanted: CourtFields[]) {
  const { db, club } = change;
  const others = await courtsOf(db, club.id);
  if (others.length + wanted.length > COURTS_MAX) throw refusal('court_limit', { max: COURTS_MAX });
  wanted.forEach(({ name }, place) => requireNewName(name, [...others, ...wanted.slice(0, place)]));
  const courts = await db
    .insertInto('courts')
    .values(wanted.map((fields) => ({ ...columnsOf(fields), clubId: club.id })))
    .returning(COURT_COLUMNS)
    .execute();
  await auditEach(
    change,
    'court.added',
    courts.map(({ id }) => ({ courtId: id })),
  );
  return courts;
}

export async function addCourt(change: MemberChange, fields: CourtFields) {
  const [court] = await addCourts(change, [fields]);
  if (!court) throw notFound();
  return court;
}

export async function saveCourt(change: ClubChange, court: Court) {
  const { db, club } = change;
  const others = (await courtsOf(db, club.id)).filter(({ id }) => id !== court.id);
  requireNewName(court.name, others);
  return db
    .updateTable('courts')
    .set({ ...columnsOf(court), active: court.active })
    .where('id', '=', court.id)
    .returning(COURT_COLUMNS)
    .executeTakeFirstOrThrow();
}
