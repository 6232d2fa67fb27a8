import type { FastifyBaseLogger } from 'fastify';

import { askRegulars } from './bookings';
import { claimMembersEntries } from './joining';
import { pruneOldRows } from './pruning';
import { bookingJobs } from '../features/booking';
import { notificationJobs } from '../features/delivery';
import { invitationJobs } from '../features/invitations';
import { matchJobs } from '../features/matches';
import { rosterJobs } from '../features/roster';
import { rotationJobs } from '../features/rotations';
import type { Job, Services } from '../platform/services';

// Notifications come last, so that what the others wrote is pushed in the same sweep.
const jobs: Job[] = [
  ...matchJobs,
  ...rotationJobs,
  askRegulars,
  ...bookingJobs,
  ...invitationJobs,
  ...rosterJobs,
  claimMembersEntries,
  pruneOldRows,
  ...notificationJobs,
];

/** Runs every job. One that fails is logged and does not hold up the rest. */
export async function sweep(services: Services, log: FastifyBaseLogger) {
  for (const job of jobs) {
    await job(services).catch((error: Error) => log.error({ job: job.name }, error.stack));
  }
}
