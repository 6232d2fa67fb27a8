import { z } from 'zod';

import { userIdInput } from '../connections';
import { endpoint } from '../endpoint';
import { idSchema, nothing, pageInput, pageOf, paragraphs, queryFlag } from '../fields';
import { personSchema } from '../people';
import { reportSchema } from '../safety';

export const safetyEndpoints = {
  blocked: endpoint({
    method: 'GET',
    path: '/blocked-members',
    summary: 'The members whom the caller blocked, by name',
    access: 'member',
    input: () => pageInput,
    reply: () => pageOf(z.object({ user: personSchema })),
  }),
  block: endpoint({
    method: 'PUT',
    path: '/blocked-members/:userId',
    summary: 'Block a member, ending the connection and open invitations between the two',
    access: 'member',
    input: () => userIdInput,
    reply: () => nothing,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocked-members/:userId',
    summary: 'Unblock a member',
    access: 'member',
    input: () => userIdInput,
    reply: () => nothing,
  }),
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: "Report a member to the club's admins",
    access: 'member',
    input: () => userIdInput.extend({ reason: paragraphs(1, 2000) }),
    reply: () => z.object({ id: z.string() }),
    status: 201,
  }),
  reports: endpoint({
    method: 'GET',
    path: '/reports',
    summary: 'Open reports, or closed ones, newest first',
    access: 'admin',
    input: () => pageInput.extend({ closed: queryFlag.default(false) }),
    reply: () => pageOf(reportSchema),
  }),
  closeReport: endpoint({
    method: 'POST',
    path: '/reports/:reportId/close',
    summary: 'Mark a report as dealt with',
    access: 'admin',
    input: () => z.object({ reportId: idSchema }),
    reply: () => nothing,
  }),
};
