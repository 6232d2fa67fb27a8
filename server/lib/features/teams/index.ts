export { teamsData } from './personalData';
export { captainedTeam, findTeam, listTeams, readTeam, teamsOf } from './reading';
export { deleteTeam, dropFromTeam, successorIn, withdrawTeamInvitesBetween } from './roster';
export { answerTeamInvite, createTeam, inviteToTeam, renameTeam } from './teams';
