export { playedDuring } from './activity';
export { addressForAdmins, BY_NAME, listMembers, membersIn, peopleIn } from './directory';
export {
  endMembership,
  findMembership,
  otherMembers,
  requireMembership,
  shareAddress,
} from './membershipRows';
export { membersData } from './personalData';
export { type Application, approveRequests, rejectRequest, requestMembership } from './requests';
export { changeRole, handOver, outcomeWithout, requireOtherAdmin, successorsOf } from './roles';
