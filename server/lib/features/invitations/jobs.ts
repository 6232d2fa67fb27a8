import type { Job } from '../../platform/services';

export const invitationJobs: Job[] = [];
