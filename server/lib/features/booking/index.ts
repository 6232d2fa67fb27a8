export {
  blocksIn,
  bookingsById,
  bookingsIn,
  confirmedDuring,
  COURT_COLUMNS,
  courtsOf,
  describeHit,
  earliestStartFor,
  findBooking,
  referencesTo,
} from './bookingRows';
export { cancelAsAdmin, cancelBookings, cancelOneBooking } from './cancelling';
export { createBookings, needsOwnTransaction } from './creating';
export { bookingJobs } from './jobs';
export {
  editSession,
  joinOpenSession,
  joinSession,
  leaveSession,
  removePlayer,
  unseatPlayer,
} from './players';
export { publishBlocks } from './publishing';
export { listOpenSessions, readBooking } from './reading';
export { addWatch, listWatches, removeWatch, tellWatchersOfFreeTime } from './watches';
export { bookingData } from './personalData';
