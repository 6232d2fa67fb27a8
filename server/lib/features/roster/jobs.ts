import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import { ROSTER } from '@/types/roster';

import { eraseEntries } from './entries';
import { queueAskedMails, roomForMails } from './mailing';
import { momentOf } from '../../platform/context';
import type { Job } from '../../platform/services';
import { lockClub, transact } from '../../platform/transactions';

const eraseUnclaimed: Job = (services) =>
  transact(services, {}, async (change) => {
    await eraseEntries(change, sql`user_id is null and expires_at <= ${change.nowIso}`);
    const longAgo = subDays(change.now, ROSTER.days).toISOString();
    await change.db.deleteFrom('rosterMails').where('queuedAt', '<=', longAgo).execute();
  });

/** What the daily caps held back goes out as room comes free. */
const queueHeldMails: Job = async (services) => {
  const moment = momentOf(services.database.db, services.clock());
  const held = await moment.db
    .selectFrom('rosterEntries')
    .select(['clubId', 'mailAskedBy as senderId'])
    .distinct()
    .where('mailAskedBy', 'is not', null)
    .$narrowType<{ senderId: string }>()
    .execute();
  for (const { clubId, senderId } of held) {
    if ((await roomForMails(moment, clubId, senderId)) === 0) continue;
    await transact(services, { userIds: [senderId] }, async (change) =>
      queueAskedMails(await lockClub(change, clubId), services.settings, senderId),
    );
  }
};

export const rosterJobs = [eraseUnclaimed, queueHeldMails];
