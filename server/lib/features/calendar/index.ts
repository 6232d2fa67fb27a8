export { calendarFileOf } from './calendarFile';
export { endFeed, feedTokenOf, readFeed, startFeed } from './feed';
export { calendarData } from './personalData';
