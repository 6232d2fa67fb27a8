export { bookingsById, earliestStartFor, findBooking, idsOf, referencesTo } from './bookingRows';
export { markCancelled } from './cancelling';
export { bookingJobs, inClubsWith } from './jobs';
export { moveBookings, referencesToMove, wantedByMove } from './moving';
export { bookingData } from './personalData';
export { bookingIn, dayRowsOf } from './dayRows';
export { draftOf, isBooking, placeBookings } from './placing';
export {
  givePlaceUp,
  joinSession,
  leaveSession,
  requireUnstarted,
  seatPlayers,
  takePlayerOff,
} from './players';
export { previewDates } from './previews';
export { listHeld, listOpenSessions, readBooking, upcomingBookingsOf } from './reading';
export {
  dropRegularsOf,
  isDueForRegulars,
  regularsOf,
  regularsOfEach,
  setRegulars,
  stopBeingRegular,
  takeDatesDueForRegulars,
} from './regulars';
export { datesInScope, endSeriesBefore, readSeries, requireEmptyWeek } from './series';
export { saveSessions, tellConnections } from './sessions';
export { tellWatchersOfFreeTime } from './watchers';
export { addWatch, dropWatchesOf, listWatches, removeWatch } from './watches';
