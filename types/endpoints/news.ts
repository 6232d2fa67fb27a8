import { endpoint } from '../endpoint';
import { nothing, pageInput, pageOf, queryFlag } from '../fields';
import { newsFieldsInput, newsIdInput, newsSchema } from '../news';

export const newsEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: "The club's news, newest first",
    access: 'member',
    input: () =>
      pageInput.extend({ pinned: queryFlag.optional().describe('Only what is pinned on Home now') }),
    reply: () => pageOf(newsSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/news/:newsId',
    summary: 'One news post',
    access: 'member',
    input: () => newsIdInput,
    reply: () => newsSchema,
  }),
  post: endpoint({
    method: 'POST',
    path: '/news',
    summary: 'Post news and tell the members',
    access: 'admin',
    input: () => newsFieldsInput,
    reply: () => newsSchema,
    status: 201,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/news/:newsId',
    summary: 'Edit a news post',
    access: 'admin',
    input: () => newsFieldsInput.partial().extend(newsIdInput.shape),
    reply: () => newsSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/news/:newsId',
    summary: 'Delete a news post with its picture',
    access: 'admin',
    input: () => newsIdInput,
    reply: () => nothing,
  }),
};
