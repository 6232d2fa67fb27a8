import { subDays } from 'date-fns/subDays';

import { deleteSparePictures } from '../features/images';
import type { Job, Services } from '../platform/services';

const REPLIES_KEPT_DAYS = 1;
const NOTIFICATIONS_KEPT_DAYS = 90;
const PRUNE_EVERY_MS = 3_600_000;

const lastPruned = new WeakMap<Services, number>();

/** Deletes expired sign-ins and codes, old stored replies and notifications, and pictures never posted. */
export const pruneOldRows: Job = async (services) => {
  const now = services.clock();
  // These deletes scan their tables, which is too much for every sweep.
  if (now.getTime() - (lastPruned.get(services) ?? 0) < PRUNE_EVERY_MS) return;
  lastPruned.set(services, now.getTime());

  const { db } = services.database;
  const daysAgo = (days: number) => subDays(now, days).toISOString();
  await db.deleteFrom('sessions').where('expiresAt', '<=', daysAgo(0)).execute();
  await deleteSparePictures(db, daysAgo(1));
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', daysAgo(0)).execute();
  await db.deleteFrom('countedTries').where('expiresAt', '<=', daysAgo(0)).execute();
  await db.deleteFrom('idempotentReplies').where('createdAt', '<', daysAgo(REPLIES_KEPT_DAYS)).execute();
  await db.deleteFrom('notifications').where('createdAt', '<', daysAgo(NOTIFICATIONS_KEPT_DAYS)).execute();
};
