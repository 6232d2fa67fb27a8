export { listAgreedMatches, matchesWithoutCourt, readAgreedMatch } from './agreedMatchRows';
export { acceptInvitation, declineInvitation, withdrawInvitation } from './answering';
export {
  followLineUp,
  followMovedBookings,
  giveCourtToMatch,
  giveOwnBooking,
  withdrawInvitationsFor,
} from './bookingLinks';
export { findInvitation, listInvitations } from './invitationRows';
export { invitationJobs } from './jobs';
export { keepApart, leaveAgreedMatch, leaveInvitations } from './parting';
export { invitationsData } from './personalData';
export { inviteRegulars, nudgeInvitees, sendInvitations } from './sending';
export { chooseTime } from './times';
