export { readSchedule } from './schedule';
export { listUsualPeople } from './usualPeople';
