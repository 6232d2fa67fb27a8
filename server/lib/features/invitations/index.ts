export { acceptInvitation, declineInvitation, withdrawInvitation } from './answering';
export { attachInvitation, settleInvitation, withdrawInvitationsFor } from './bookingLinks';
export { findInvitation, invitationsById, listInvitations } from './invitationRows';
export { sendInvitations } from './sending';
export { withdrawOpenInvitations } from './status';
export { invitationsData } from './personalData';
export { invitationJobs } from './jobs';
