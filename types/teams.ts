import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema, line, pageInput, pageOf } from './fields';
import { personSchema } from './people';

/** The captain, the members and those yet to answer, together. */
export const TEAM_SIZE_MAX = 20;

const teamMemberStatusSchema = z.enum(['pending', 'accepted', 'declined']);
export type TeamMemberStatus = z.infer<typeof teamMemberStatusSchema>;

const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  captainId: z.string(),
  /** The captain and those who accepted, longest-standing first, with everyone else who was invited. */
  members: z.array(z.object({ user: personSchema, status: teamMemberStatusSchema })),
});
export type Team = z.infer<typeof teamSchema>;

const teamIdInput = z.object({ teamId: idSchema });
export const teamNameInput = z.object({ name: line(2, 30) });
const inviteesInput = z.array(idSchema).max(TEAM_SIZE_MAX - 1);

export const teamEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/teams',
    summary: "The caller's teams, or with `status=pending` those that invited them",
    access: 'member',
    input: pageInput.extend({ status: teamMemberStatusSchema.exclude(['declined']).default('accepted') }),
    reply: pageOf(teamSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/teams/:teamId',
    summary: 'A team that the caller is in or is invited to',
    access: 'member',
    input: teamIdInput,
    reply: teamSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/teams',
    summary: 'Create a team, as its captain, and invite members',
    access: 'member',
    input: teamNameInput.extend({ memberIds: inviteesInput.default([]) }),
    reply: teamSchema,
    status: 201,
  }),
  rename: endpoint({
    method: 'PATCH',
    path: '/teams/:teamId',
    summary: 'Rename the team, as its captain',
    access: 'member',
    input: teamIdInput.extend(teamNameInput.shape),
    reply: teamSchema,
  }),
  disband: endpoint({
    method: 'DELETE',
    path: '/teams/:teamId',
    summary: 'Delete the team, as its captain, and withdraw it from coming events',
    access: 'member',
    input: teamIdInput,
    reply: nothing,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/teams/:teamId/members',
    summary: 'Invite more members, as the captain',
    access: 'member',
    input: teamIdInput.extend({ memberIds: inviteesInput.min(1) }),
    reply: teamSchema,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/teams/:teamId/members/:userId',
    summary: 'Leave the team or, as its captain, remove a member or an invitation',
    access: 'member',
    input: teamIdInput.extend({ userId: idSchema }),
    reply: nothing,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/teams/:teamId/accept',
    summary: 'Accept an invitation to the team',
    access: 'member',
    input: teamIdInput,
    reply: teamSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/teams/:teamId/decline',
    summary: 'Decline an invitation to the team',
    access: 'member',
    input: teamIdInput,
    reply: nothing,
  }),
};
