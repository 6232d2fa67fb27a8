import { z } from 'zod';

import { endpoint, type Endpoint, type InputOf, type PagedEndpoint } from '../endpoint';
import { nothing } from '../fields';
import { blockEndpoints } from './blocks';
import { bookingEndpoints } from './bookings';
import { clubEndpoints } from './clubs';
import { connectionEndpoints } from './connections';
import { deviceEndpoints } from './devices';
import { eventEndpoints } from './events';
import { invitationEndpoints } from './invitations';
import { matchEndpoints } from './matches';
import { newsEndpoints } from './news';
import { notificationEndpoints } from './notifications';
import { rankingEndpoints } from './ranking';
import { rotationEndpoints } from './rotations';
import { scheduleEndpoints } from './schedule';
import { teamEndpoints } from './teams';

export const homeEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/home',
    summary: "The replies to the reads of the app's first screen, as JSON texts by their address",
    access: 'member',
    input: () => nothing,
    reply: () => z.object({ replies: z.record(z.string(), z.string()) }),
  }),
};

interface Reader<Result> {
  whole<E extends Endpoint>(endpoint: E, input: InputOf<E>): Result;
  paged<Input extends z.ZodType, Item>(endpoint: PagedEndpoint<Input, Item>, input: z.input<Input>): Result;
}

/** What a member's Home reads. tests/e2e/start.spec.ts keeps this in step with its cards. */
export const readHome = <Result>({ whole, paged }: Reader<Result>, userId: string, clubId: string) => [
  whole(clubEndpoints.get, { clubId }),
  whole(rankingEndpoints.progress, { userId }),
  whole(blockEndpoints.closures, {}),
  whole(rotationEndpoints.underWay, {}),
  whole(deviceEndpoints.myReach, {}),
  whole(connectionEndpoints.ids, {}),
  whole(notificationEndpoints.unread, {}),
  paged(scheduleEndpoints.list, { when: 'upcoming' }),
  paged(matchEndpoints.toConfirm, { limit: 20 }),
  paged(eventEndpoints.list, { when: 'upcoming', nextDateOnly: true }),
  paged(newsEndpoints.list, { limit: 10 }),
  paged(newsEndpoints.list, { pinned: true, limit: 3 }),
  paged(invitationEndpoints.list, { view: 'waiting' }),
  paged(connectionEndpoints.list, { status: 'received' }),
  paged(teamEndpoints.list, { status: 'pending' }),
  paged(bookingEndpoints.openSessions, { connections: true, limit: 2 }),
];
