import { PAGE_MAX } from '@/types/constants';
import { teamEndpoints } from '@/types/endpoints/teams';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useMyTeams = () => usePagedRead(teamEndpoints.list, { limit: PAGE_MAX });
export const useTeamInvites = () => usePagedRead(teamEndpoints.list, { status: 'pending' });
export const useClubTeam = (teamId: string) => useRead(teamEndpoints.get, { teamId });

export const useFoundTeam = () => useWrite(teamEndpoints.create);
export const useRenameTeam = () => useWrite(teamEndpoints.rename);
export const useDisbandTeam = (onSuccess?: () => void) => useWrite(teamEndpoints.disband, { onSuccess });
export const useInviteToTeam = () => useWrite(teamEndpoints.invite);
export const useRemoveFromTeam = (onSuccess?: () => void) =>
  useWrite(teamEndpoints.removeMember, { onSuccess });
export const useAcceptTeamInvite = (onSuccess?: () => void) => useWrite(teamEndpoints.accept, { onSuccess });
export const useDeclineTeamInvite = (onSuccess?: () => void) =>
  useWrite(teamEndpoints.decline, { onSuccess });
