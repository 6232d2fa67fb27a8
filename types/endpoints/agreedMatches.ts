import { agreedMatchIdInput, agreedMatchSchema, summarySchema } from '../agreedMatches';
import { endpoint } from '../endpoint';
import { idSchema, instantInput, nothing, pageInput, pageOf } from '../fields';

export const agreedMatchEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/agreed-matches',
    summary: 'The coming matches that the caller is in, soonest first',
    access: 'member',
    input: () => pageInput,
    reply: () => pageOf(summarySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/agreed-matches/:agreedMatchId',
    summary: 'An agreed match, with its time, court, players and invitations',
    access: 'member',
    input: () => agreedMatchIdInput,
    reply: () => agreedMatchSchema,
  }),
  chooseTime: endpoint({
    method: 'POST',
    path: '/agreed-matches/:agreedMatchId/time',
    summary: 'Fix one of the offered times, as the organiser',
    access: 'member',
    input: () => agreedMatchIdInput.extend({ start: instantInput }),
    reply: () => agreedMatchSchema,
  }),
  giveCourt: endpoint({
    method: 'POST',
    path: '/agreed-matches/:agreedMatchId/court',
    summary: 'Give the match a booking of your own, as one of its players',
    access: 'member',
    input: () => agreedMatchIdInput.extend({ bookingId: idSchema }),
    reply: () => agreedMatchSchema,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/agreed-matches/:agreedMatchId/leave',
    summary: 'Drop out. The match goes on for the others',
    access: 'member',
    input: () => agreedMatchIdInput,
    reply: () => nothing,
  }),
};
