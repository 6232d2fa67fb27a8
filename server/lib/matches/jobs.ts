import type { Job } from '../services';

export const matchJobs: Job[] = [];
