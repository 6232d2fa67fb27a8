import type { Job, Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';
import { finishReplay } from '../ranking';
import { confirmOverdue } from './overdue';

async function confirmOverdueMatches(services: Services) {
  const clubs = await services.database.db
    .selectFrom('matches')
    .select('clubId')
    .distinct()
    .where('status', '=', 'pending')
    .where('confirmsAt', '<=', services.clock().toISOString())
    .execute();
  for (const { clubId } of clubs) await changeClub(services, clubId, confirmOverdue);
}

/** A server may have stopped in the middle of one. */
async function finishReplays(services: Services) {
  const clubs = await services.database.db.selectFrom('ratingReplays').select('clubId').execute();
  for (const { clubId } of clubs) await finishReplay(services, clubId);
}

export const matchJobs: Job[] = [finishReplays, confirmOverdueMatches];
