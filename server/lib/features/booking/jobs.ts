import { type RawBuilder, sql } from 'kysely';

import { minutesAfter } from '@/lib/rules/ranges';

import { isDueToOpen, openDueSessions } from './sessions';
import { type ClubChange, type Moment, momentOf } from '../../platform/context';
import type { Job, Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';

const GUEST_NAMES_KEPT_DAYS = 30;

/** Runs `work` under the lock of each club that has a booking that is due. */
export async function inClubsWith(
  services: Services,
  isDue: (moment: Moment) => RawBuilder<boolean>,
  work: (change: ClubChange) => Promise<unknown>,
) {
  const moment = momentOf(services.database.db, services.clock());
  const clubs = await moment.db
    .selectFrom('reservations')
    .select('clubId')
    .distinct()
    .where(isDue(moment))
    .execute();
  for (const { clubId } of clubs) await changeClub(services, clubId, work);
}

const hasOldGuests = ({ nowIso }: Moment) =>
  sql<boolean>`guest_names is not null and ends_at <= ${minutesAfter(nowIso, -GUEST_NAMES_KEPT_DAYS * 24 * 60)}`;

const eraseGuestNames: Job = (services) =>
  inClubsWith(services, hasOldGuests, (change) =>
    change.db
      .updateTable('reservations')
      .set({ guestNames: null })
      .where('clubId', '=', change.club.id)
      .where(hasOldGuests(change))
      .execute(),
  );

const openFreePlaces: Job = (services) => inClubsWith(services, isDueToOpen, openDueSessions);

const dropPastWatches: Job = ({ database, clock }) =>
  database.db.deleteFrom('slotWatches').where('endsAt', '<=', clock().toISOString()).execute();

export const bookingJobs = [openFreePlaces, eraseGuestNames, dropPastWatches];
