import { z } from 'zod';

import { feedUrl } from '../calendar';
import { endpoint } from '../endpoint';
import { nothing } from '../fields';

export const calendarEndpoints = {
  mine: endpoint({
    method: 'GET',
    path: '/me/calendar',
    summary: 'The address of your calendar feed, if you have one',
    access: 'user',
    input: () => nothing,
    reply: () => z.object({ url: feedUrl.nullable() }),
  }),
  start: endpoint({
    method: 'POST',
    path: '/me/calendar',
    summary: 'Make a private calendar feed of your plans, which ends the last one',
    access: 'user',
    input: () => nothing,
    reply: () => z.object({ url: feedUrl }),
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/me/calendar',
    summary: 'End your calendar feed',
    access: 'user',
    input: () => nothing,
    reply: () => nothing,
  }),
  feed: endpoint({
    method: 'GET',
    path: '/calendar/:token/plans.ics',
    summary: "A member's bookings, agreed matches and events, as iCalendar",
    access: 'public',
    input: () => z.object({ token: z.string().regex(/^[\w-]{1,100}$/) }),
    reply: () => nothing,
  }),
};
