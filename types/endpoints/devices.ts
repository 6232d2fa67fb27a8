import { z } from 'zod';

import { deviceInput, reachSchema, reminderSchema, unsubscribeInput } from '../devices';
import { endpoint } from '../endpoint';
import { nothing } from '../fields';

export const deviceEndpoints = {
  register: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Register a phone or a browser for pushes, for as long as this sign-in lasts',
    access: 'user',
    input: () => deviceInput,
    reply: () =>
      z.object({
        endpointId: z.string(),
        hasGateway: z.boolean().describe("Whether this server's pushes reach the device, as far as it knows"),
      }),
  }),
  unregister: endpoint({
    method: 'DELETE',
    path: '/devices',
    summary: "Stop pushes to this sign-in's device",
    access: 'user',
    input: () => nothing,
    reply: () => nothing,
  }),
  pushKey: endpoint({
    method: 'GET',
    path: '/push/key',
    summary: "The server's VAPID key, with which a browser subscribes",
    access: 'public',
    input: () => nothing,
    reply: () => z.object({ publicKey: z.string() }),
  }),
  reminders: endpoint({
    method: 'GET',
    path: '/me/reminders',
    summary: 'The next reminders in all your clubs, soonest first, for a phone to schedule itself',
    access: 'user',
    input: () => nothing,
    reply: () => z.object({ items: z.array(reminderSchema) }),
  }),
  myReach: endpoint({
    method: 'GET',
    path: '/me/reach',
    summary: 'How you are reached while the app is closed',
    access: 'user',
    input: () => nothing,
    reply: () => reachSchema,
  }),
  test: endpoint({
    method: 'POST',
    path: '/notifications/test',
    summary: 'Send yourself a notice, the way that an urgent one goes',
    access: 'member',
    input: () => nothing,
    reply: () => nothing,
    status: 202,
  }),
  clubReach: endpoint({
    method: 'GET',
    path: '/admin/reach',
    summary: 'How many members can be reached while their app is closed, each counted by their quickest way',
    access: 'admin',
    input: () => nothing,
    reply: () =>
      z.object({
        push: z.number(),
        mail: z.number(),
        unreached: z.number(),
        canMail: z.boolean().describe('Whether this server sends mail at all'),
      }),
  }),
  unsubscribePage: endpoint({
    method: 'GET',
    path: '/unsubscribe/:token',
    summary: 'A web page that offers to stop the mailing of notices. It changes nothing',
    access: 'public',
    input: () => unsubscribeInput,
    reply: () => nothing,
  }),
  unsubscribe: endpoint({
    method: 'POST',
    path: '/unsubscribe/:token',
    summary: 'Stop the mailing of notices (RFC 8058). It takes any body, and answers with a web page',
    access: 'public',
    input: () => unsubscribeInput,
    reply: () => nothing,
  }),
};
