import type { Job } from '../../platform/services';
import { closePastQuestions } from '../notifications';
import { sendReminders } from './reminders';

export const notificationJobs: Job[] = [sendReminders, closePastQuestions];
