import { sql } from 'kysely';

import { findGame } from './games';
import { offerFreePlaces, offersLapsedBy } from './standby';
import { momentOf } from '../../platform/context';
import type { Job, Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';

/** Finds the games whose offers all went unanswered, while someone else waits on standby. */
async function passOnLapsedOffers(services: Services) {
  const moment = momentOf(services.database.db, services.clock());
  const games = await moment.db
    .selectFrom('invitations as offer')
    .select(['clubId', 'agreedMatchId', 'bookingId'])
    .where(sql<boolean>`status = 'pending' and place_offered_at is not null`)
    .where('startsAt', '>', moment.nowIso)
    .where(
      sql<boolean>`exists (select from invitations
        where (agreed_match_id = offer.agreed_match_id or booking_id = offer.booking_id)
          and status = 'pending' and standby_seq is not null and place_offered_at is null)`,
    )
    .groupBy(['clubId', 'agreedMatchId', 'bookingId'])
    .having(sql`max(place_offered_at)`, '<=', offersLapsedBy(moment))
    .execute();
  for (const { clubId, ...key } of games) {
    await changeClub(services, clubId, async (change) =>
      offerFreePlaces(change, await findGame(change, key)),
    );
  }
}

export const invitationJobs: Job[] = [passOnLapsedOffers];
