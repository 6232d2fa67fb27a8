import { z } from 'zod';

import { PAGE_MAX } from '../constants';
import { endpoint } from '../endpoint';
import { idSchema, nothing, pageInput, pageOf, queryFlag } from '../fields';
import { notificationSchema } from '../notifications';

export const notificationEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: 'user',
    input: () =>
      pageInput.extend({
        awaitingAnswer: queryFlag.optional().describe('Only the questions that are still open'),
      }),
    reply: () => pageOf(notificationSchema),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: 'user',
    input: () => nothing,
    reply: () => z.object({ count: z.number() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the given notifications as read, or all of them',
    access: 'user',
    input: () => z.object({ ids: z.array(idSchema).min(1).max(PAGE_MAX).optional() }),
    reply: () => nothing,
  }),
};
