import {
  answerTeamInvite,
  createTeam,
  inviteToTeam,
  listTeams,
  readTeam,
  renameTeam,
} from '@/server/lib/features/teams';
import type { Routes } from '@/server/lib/platform/http/routes';
import { disbandTeam, removeFromTeam } from '@/server/lib/workflows/teams';
import { teamEndpoints } from '@/types/endpoints/teams';

export function teamRoutes(routes: Routes) {
  routes.clubRead(teamEndpoints.list, listTeams);
  routes.clubRead(teamEndpoints.get, readTeam);
  routes.clubWrite(teamEndpoints.create, createTeam);
  routes.clubWrite(teamEndpoints.rename, renameTeam);
  routes.clubWrite(teamEndpoints.disband, disbandTeam);
  routes.clubWrite(teamEndpoints.invite, inviteToTeam);
  routes.clubWrite(teamEndpoints.removeMember, removeFromTeam);
  routes.clubWrite(teamEndpoints.accept, (change, { teamId }) =>
    answerTeamInvite(change, teamId, 'accepted'),
  );
  routes.clubWrite(teamEndpoints.decline, async (change, { teamId }) => {
    await answerTeamInvite(change, teamId, 'declined');
    return {};
  });
}
