export { claimableEntries, claimEntry, holderIsMember, offersFor, readWelcome } from './claiming';
export {
  addEntries,
  dropRoster,
  eraseFromRosters,
  listRoster,
  remind,
  removeEntry,
  rosterProgress,
  takeOffRoster,
} from './entries';
export { rosterJobs } from './jobs';
export { askAboutRefusing, refuseMail } from './mailing';
export { rosterData } from './personalData';
export { previewRoster } from './preview';
