import { minutesAfter } from '@/lib/rules/ranges';

import { dropUnplayedGames } from './drawing';
import { expiredUpTo } from './rotationRows';
import type { Job, Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';

const DAYS_GUESTS_ARE_NAMED = 30;

/** Drops the games that an expired rotation never played, and the rotation too if that was all of them. */
async function closeExpiredRotations(services: Services) {
  const expired = await services.database.db
    .selectFrom('rotations')
    .select(['id', 'clubId'])
    .where('closed', '=', false)
    .where('startedAt', '<=', expiredUpTo(services.clock().toISOString()))
    .execute();
  for (const { id, clubId } of expired) {
    await changeClub(services, clubId, async (change) => {
      const { db } = change;
      await dropUnplayedGames(change, id);
      const played = await db
        .selectFrom('rotationGames')
        .select('id')
        .where('rotationId', '=', id)
        .executeTakeFirst();
      if (played) await db.updateTable('rotations').set({ closed: true }).where('id', '=', id).execute();
      else await db.deleteFrom('rotations').where('id', '=', id).execute();
    });
  }
}

async function eraseGuestNames({ database, clock }: Services) {
  await database.db
    .updateTable('rotationPlayers')
    .set({ guestName: null })
    .from('rotations')
    .whereRef('rotations.id', '=', 'rotationId')
    .where('guestName', 'is not', null)
    .where('startedAt', '<=', minutesAfter(clock().toISOString(), -DAYS_GUESTS_ARE_NAMED * 24 * 60))
    .execute();
}

export const rotationJobs: Job[] = [closeExpiredRotations, eraseGuestNames];
