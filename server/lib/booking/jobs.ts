import type { Job } from '../services';

export const bookingJobs: Job[] = [];
