import { endpoint } from '../endpoint';
import { idSchema, nothing, pageInput, pageOf } from '../fields';
import { inviteesInput, teamIdInput, teamMemberStatusSchema, teamNameInput, teamSchema } from '../teams';

export const teamEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/teams',
    summary: "The caller's teams, or with `status=pending` those that invited them",
    access: 'member',
    input: () =>
      pageInput.extend({ status: teamMemberStatusSchema.exclude(['declined']).default('accepted') }),
    reply: () => pageOf(teamSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/teams/:teamId',
    summary: 'A team that the caller is in or is invited to',
    access: 'member',
    input: () => teamIdInput,
    reply: () => teamSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/teams',
    summary: 'Create a team, as its captain, and invite members',
    access: 'member',
    input: () => teamNameInput.extend({ memberIds: inviteesInput.default([]) }),
    reply: () => teamSchema,
    status: 201,
  }),
  rename: endpoint({
    method: 'PATCH',
    path: '/teams/:teamId',
    summary: 'Rename the team, as its captain',
    access: 'member',
    input: () => teamIdInput.extend(teamNameInput.shape),
    reply: () => teamSchema,
  }),
  disband: endpoint({
    method: 'DELETE',
    path: '/teams/:teamId',
    summary: 'Delete the team, as its captain, and withdraw it from coming events',
    access: 'member',
    input: () => teamIdInput,
    reply: () => nothing,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/teams/:teamId/members',
    summary: 'Invite more members, as the captain',
    access: 'member',
    input: () => teamIdInput.extend({ memberIds: inviteesInput.min(1) }),
    reply: () => teamSchema,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/teams/:teamId/members/:userId',
    summary: 'Leave the team or, as its captain, remove a member or an invitation',
    access: 'member',
    input: () => teamIdInput.extend({ userId: idSchema }),
    reply: () => nothing,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/teams/:teamId/accept',
    summary: 'Accept an invitation to the team',
    access: 'member',
    input: () => teamIdInput,
    reply: () => teamSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/teams/:teamId/decline',
    summary: 'Decline an invitation to the team',
    access: 'member',
    input: () => teamIdInput,
    reply: () => nothing,
  }),
};
