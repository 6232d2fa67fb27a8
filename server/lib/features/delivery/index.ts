export { type Courier, startCourier } from './courier';
export { registerDevice, unregisterDevice } from './devices';
export { notificationJobs } from './jobs';
export { deliveryData } from './personalData';
export { pushKeysOf } from './pushKeys';
export { reachOfClub, reachOfMember, sendTest } from './reach';
export { listComingReminders } from './reminders';
export { unsubscribe, unsubscribeOffer } from './unsubscribing';
