import type { ClubChange } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';

/** Starts a series and gives its id. */
export async function createSeries(
  { db, club, nowIso }: ClubChange,
  kind: Tables['series']['kind'],
  weeklyUntil: string | null,
) {
  const { id } = await db
    .insertInto('series')
    .values({ clubId: club.id, kind, weeklyUntil, createdAt: nowIso })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
