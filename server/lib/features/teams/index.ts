export { captainedTeam, listTeams, readTeam, teamsOfClub } from './reading';
export { dropFromTeam, withdrawTeamInvitesBetween } from './roster';
export { answerTeamInvite, createTeam, disbandTeam, inviteToTeam, removeFromTeam, renameTeam } from './teams';
export { teamsData } from './personalData';
