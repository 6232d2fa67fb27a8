import { foldForSearch } from '@/lib/rules/search';
import { type Club, type ClubSettings, USUAL_HOURS, weekWith } from '@/types/clubs';
import type { ParsedInputOf } from '@/types/endpoint';
import type { clubEndpoints } from '@/types/endpoints/clubs';

import type { ClubChange, Moment, UserChange } from '../../platform/context';
import { paginate } from '../../platform/paging';
import { nameContains } from '../../platform/people';
import { refusal } from '../../platform/refusal';
import { zoneColumns } from '../../platform/timeZones/zoneRules';
import { reviewAccess } from '../../platform/transactions';

const CREATED_CLUBS_MAX = 20;

const NEW_CLUB = {
  description: '',
  address: '',
  rules: '',
  slotMinutes: 60,
  minSlots: 1,
  maxSlots: 2,
  cancelCutoffHours: 2,
  bookAheadDays: 365,
  openingHours: weekWith(() => USUAL_HOURS),
  maxUpcomingBookings: null,
  peak: null,
  maxGuests: 3,
} satisfies Partial<Club>;

/** Gives settings as the columns to store. */
function clubColumns<Settings extends Partial<ClubSettings> & Pick<Club, 'name' | 'openingHours'>>({
  peak,
  ...settings
}: Settings) {
  return {
    ...settings,
    searchName: foldForSearch(settings.name),
    openingHours: JSON.stringify(settings.openingHours),
    peak: peak ? JSON.stringify(peak) : null,
  };
}

/** Refuses settings that are each in range but do not go together. */
export function checkSettings({ minSlots, maxSlots }: ClubSettings) {
  if (minSlots > maxSlots) throw refusal('min_above_max', { field: 'maxSlots' });
}

export async function createClub(change: UserChange, sent: ParsedInputOf<typeof clubEndpoints.create>) {
  const { db, userId, nowIso } = change;
  const created = await db.selectFrom('clubs').select('id').where('createdBy', '=', userId).execute();
  if (created.length >= CREATED_CLUBS_MAX) throw refusal('club_limit', { max: CREATED_CLUBS_MAX });
  const settings = { ...NEW_CLUB, ...sent };
  checkSettings(settings);
  const club = await db
    .insertInto('clubs')
    .values({
      ...clubColumns(settings),
      ...zoneColumns(settings.timeZone, change.now),
      createdBy: userId,
      createdAt: nowIso,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('memberships')
    .values({ clubId: club.id, userId, role: 'admin', status: 'active', joinedAt: nowIso })
    .execute();
  reviewAccess(change, userId);
  return club;
}

export async function saveSettings(change: ClubChange, changes: Partial<ClubSettings>) {
  const { id, name, openingHours, peak } = change.club;
  return change.db
    .updateTable('clubs')
    .set(clubColumns({ name, openingHours, peak, ...changes }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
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
