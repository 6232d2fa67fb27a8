export { rosterData } from './personalData';
export { rosterJobs } from './jobs';
