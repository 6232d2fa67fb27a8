import type { Job } from '../../platform/services';

const dropPastWatches: Job = ({ database, clock }) =>
  database.db.deleteFrom('slotWatches').where('endsAt', '<=', clock().toISOString()).execute();

export const bookingJobs = [dropPastWatches];
