import { days, inOrder, optionalDays, OUT_OF_ORDER, usageSchema } from '../clubData';
import { endpoint } from '../endpoint';
import { nothing } from '../fields';

export const clubDataEndpoints = {
  members: endpoint({
    method: 'GET',
    path: '/exports/members.csv',
    summary: 'The active members, as CSV',
    access: 'admin',
    input: () => nothing,
    reply: () => nothing,
  }),
  bookings: endpoint({
    method: 'GET',
    path: '/exports/bookings.csv',
    summary: 'The bookings that start on these days, cancelled ones too, as CSV in club time',
    access: 'admin',
    input: () => optionalDays,
    reply: () => nothing,
  }),
  matches: endpoint({
    method: 'GET',
    path: '/exports/matches.csv',
    summary: 'The matches played on these days, as CSV in club time',
    access: 'admin',
    input: () => optionalDays,
    reply: () => nothing,
  }),
  usage: endpoint({
    method: 'GET',
    path: '/usage',
    summary: 'How full the courts were from one day to another, and who played',
    access: 'admin',
    input: () => days.refine(inOrder, OUT_OF_ORDER),
    reply: () => usageSchema,
  }),
};
