export { BY_NAME, listMembers, membersIn, peopleIn } from './directory';
export { findMembership, hasOtherAdmin, otherMembers, setMembership } from './membershipRows';
export { admit, requestMembership } from './requests';
export { membersData } from './personalData';
