import { auditEntrySchema } from '../audit';
import { endpoint } from '../endpoint';
import { pageInput, pageOf } from '../fields';

export const auditEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: 'What the admins did, newest first',
    access: 'admin',
    input: () => pageInput,
    reply: () => pageOf(auditEntrySchema),
  }),
};
