import { momentOf } from '../../platform/context';
import type { Job, Services } from '../../platform/services';
import { changeClub } from '../../platform/transactions';
import { finishReplay } from '../ranking';
import { confirmOverdue } from './confirming';
import { needsReminder, remindOfResults } from './reminders';
import { askForResults, bookingsWithoutResult } from './resultQuestions';

async function settlePendingMatches(services: Services) {
  const nowIso = services.clock().toISOString();
  const clubs = await services.database.db
    .selectFrom('matches')
    .select('clubId')
    .distinct()
    .where('status', '=', 'pending')
    .where((match) => match.or([match('confirmsAt', '<=', nowIso), needsReminder(nowIso)]))
    .execute();
  for (const { clubId } of clubs) {
    await changeClub(services, clubId, confirmOverdue);
    await changeClub(services, clubId, remindOfResults);
  }
}

async function askForMissingResults(services: Services) {
  const moment = momentOf(services.database.db, services.clock());
  const clubs = await bookingsWithoutResult(moment).select('clubId').distinct().execute();
  for (const { clubId } of clubs) await changeClub(services, clubId, askForResults);
}

/** A server may have stopped in the middle of one. */
async function finishReplays(services: Services) {
  const clubs = await services.database.db.selectFrom('ratingReplays').select('clubId').execute();
  for (const { clubId } of clubs) await finishReplay(services, clubId);
}

export const matchJobs: Job[] = [finishReplays, settlePendingMatches, askForMissingResults];
