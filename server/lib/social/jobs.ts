import type { Job } from '../services';

export const socialJobs: Job[] = [];
