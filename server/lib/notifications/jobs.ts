import type { Job } from '../services';

export const notificationJobs: Job[] = [];
