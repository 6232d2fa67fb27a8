import { foldForSearch } from '@/lib/rules/search';
import { type Club, type clubEndpoints, weekdaySchema } from '@/types/clubs';
import type { ParsedInputOf } from '@/types/endpoint';

import type { Moment, UserChange } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { nameContains } from '../../platform/people';
import { refusal } from '../../platform/refusal';
import { reviewAccess } from '../../platform/transactions';

const NEW_CLUB = {
  description: '',
  address: '',
  rules: '',
  slotMinutes: 60,
  minSlots: 1,
  maxSlots: 2,
  cancelCutoffHours: 2,
  bookAheadDays: 365,
  openingHours: Object.fromEntries(weekdaySchema.options.map((day) => [day, ['08:00', '22:00']])),
} satisfies Partial<Club>;

/** Checks a club's settings together and gives them as the columns to store. */
export function clubColumns(settings: Omit<Club, 'id' | 'createdBy'>) {
  if (settings.minSlots > settings.maxSlots) throw refusal('min_above_max', { field: 'maxSlots' });
  return {
    ...settings,
    searchName: foldForSearch(settings.name),
    openingHours: JSON.stringify(settings.openingHours),
  };
}

export async function createClub(change: UserChange, settings: ParsedInputOf<typeof clubEndpoints.create>) {
  const { db, userId, nowIso } = change;
  const club = await db
    .insertInto('clubs')
    .values({ ...clubColumns({ ...NEW_CLUB, ...settings }), createdBy: userId, createdAt: nowIso })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('memberships')
    .values({ clubId: club.id, userId, role: 'admin', status: 'active', joinedAt: nowIso })
    .execute();
  reviewAccess(change, userId);
  return club;
}

export const searchClubs = ({ db }: Moment, { q, ...page }: ParsedInputOf<typeof clubEndpoints.search>) =>
  paginate(
    db
      .selectFrom('clubs')
      .select(['id', 'name', 'address', 'description'])
      .where(nameContains('searchName', q)),
    page,
    { by: ['searchName', 'id'], direction: 'asc' },
  );
