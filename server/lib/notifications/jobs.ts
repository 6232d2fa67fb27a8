import { deliverPushes } from '../push/delivery';
import type { Job } from '../services';
import { sendReminders } from './reminders';

export const notificationJobs: Job[] = [sendReminders, deliverPushes];
