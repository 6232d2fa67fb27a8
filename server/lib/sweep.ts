import type { FastifyBaseLogger } from 'fastify';

import { bookingJobs } from './booking/jobs';
import { matchJobs } from './matches/jobs';
import { notificationJobs } from './notifications/jobs';
import { pruneOldRows } from './pruning';
import type { Job, Services } from './services';

// Notifications come last, so that what the others wrote is pushed in the same sweep.
const jobs: Job[] = [...matchJobs, ...bookingJobs, pruneOldRows, ...notificationJobs];

/** Runs every job. One that fails is logged and does not hold up the rest. */
export async function sweep(services: Services, log: FastifyBaseLogger) {
  for (const job of jobs) {
    await job(services).catch((error: Error) => log.error({ job: job.name }, error.stack));
  }
}
