import { deliverPushes } from './delivery';
import { sendReminders } from './reminders';
import type { Job } from '../../platform/services';

export const notificationJobs: Job[] = [sendReminders, deliverPushes];
