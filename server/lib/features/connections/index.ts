export { countSends, requireInvitable, requireOtherMember } from './approaches';
export { listConnections, readMemberProfile } from './reading';
export { cutTie, endConnection, endConnectionsOf, requestConnection } from './requests';
export { suggestMembers } from './suggestions';
export { connectionsData } from './personalData';
