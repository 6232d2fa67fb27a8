import * as z from 'zod';

import { idSchema, line } from './fields';
import { personSchema } from './people';

/** The captain, the members and those yet to answer, together. */
export const TEAM_SIZE_MAX = 20;

export const teamMemberStatusSchema = z.enum(['pending', 'accepted', 'declined']);
export type TeamMemberStatus = z.infer<typeof teamMemberStatusSchema>;

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  captainId: z.string(),
  /** The captain and those who accepted, longest-standing first, with everyone else who was invited. */
  members: z.array(z.object({ user: personSchema, status: teamMemberStatusSchema })),
});
export type Team = z.infer<typeof teamSchema>;

export const teamIdInput = z.object({ teamId: idSchema });
export const teamNameInput = z.object({ name: line(2, 30) });
export const inviteesInput = z.array(idSchema).max(TEAM_SIZE_MAX - 1);
