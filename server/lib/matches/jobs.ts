import { changeClub } from '../changes';
import type { Job, Services } from '../services';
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

export const matchJobs: Job[] = [confirmOverdueMatches];
