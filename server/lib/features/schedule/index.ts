export { readSchedule } from './schedule';
