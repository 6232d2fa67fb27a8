import type { Job } from '../../platform/services';

export const rosterJobs: Job[] = [];
