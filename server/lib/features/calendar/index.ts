export { calendarFileOf } from './calendarFile';
export { calendarData } from './personalData';
