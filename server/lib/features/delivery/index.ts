export { registerDevice } from './devices';
export { notificationJobs } from './jobs';
export { listComingReminders } from './reminders';
export { deliveryData } from './personalData';
