import { z } from 'zod';

import { endpoint } from '../endpoint';

export const writeEndpoints = {
  find: endpoint({
    method: 'GET',
    path: '/me/writes/:key',
    summary: 'Whether the write that was sent with this Idempotency-Key took effect',
    access: 'user',
    input: () => z.object({ key: z.string().regex(/^[\x21-\x7e]+$/) }),
    reply: () => z.object({ saved: z.boolean() }),
  }),
};
