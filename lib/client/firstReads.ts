import { noop } from '@tanstack/react-query';

import { dayOf } from '@/lib/rules/clubTime';
import { learnOffsets } from '@/lib/rules/zoneOffsets';
import { useConnection } from '@/store/useConnection';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';
import { blockEndpoints } from '@/types/blocks';
import { bookingEndpoints } from '@/types/bookings';
import { connectionEndpoints } from '@/types/connections';
import { courtEndpoints } from '@/types/courts';
import { deviceEndpoints } from '@/types/devices';
import { eventEndpoints } from '@/types/events';
import { invitationEndpoints } from '@/types/invitations';
import { matchEndpoints } from '@/types/matches';
import { newsEndpoints } from '@/types/news';
import { notificationEndpoints } from '@/types/notifications';
import { rankingEndpoints } from '@/types/ranking';
import { rotationEndpoints } from '@/types/rotations';
import { scheduleEndpoints } from '@/types/schedule';
import { teamEndpoints } from '@/types/teams';

import { queryClient } from './queryClient';
import { pagedOptions, readOptions } from './reads';
import { clubOptions, meOptions, pickMembership, settleCurrentClub } from './session';

/** What a member's Home reads. tests/e2e/start.spec.ts keeps this in step with its cards. */
const readHome = (scope: { userId: string; clubId: string }) =>
  Promise.allSettled([
    queryClient.infiniteQuery(pagedOptions(scheduleEndpoints.list, { when: 'upcoming' }, scope)),
    queryClient.query(readOptions(rankingEndpoints.progress, { userId: scope.userId }, scope)),
    queryClient.infiniteQuery(pagedOptions(matchEndpoints.toConfirm, { limit: 20 }, scope)),
    queryClient.infiniteQuery(
      pagedOptions(eventEndpoints.list, { when: 'upcoming', nextDateOnly: true }, scope),
    ),
    queryClient.infiniteQuery(pagedOptions(newsEndpoints.list, { limit: 10 }, scope)),
    queryClient.infiniteQuery(pagedOptions(invitationEndpoints.list, { view: 'waiting' }, scope)),
    queryClient.infiniteQuery(pagedOptions(connectionEndpoints.list, { status: 'received' }, scope)),
    queryClient.infiniteQuery(pagedOptions(teamEndpoints.list, { status: 'pending' }, scope)),
    queryClient.infiniteQuery(
      pagedOptions(bookingEndpoints.openSessions, { connections: true, limit: 2 }, scope),
    ),
    queryClient.query(readOptions(blockEndpoints.closures, {}, scope)),
    queryClient.query(readOptions(rotationEndpoints.underWay, {}, scope)),
    queryClient.query(readOptions(newsEndpoints.list, { pinned: true, limit: 3 }, scope)),
    queryClient.query(readOptions(deviceEndpoints.myReach, {}, scope)),
    queryClient.query(readOptions(connectionEndpoints.ids, {}, scope)),
    queryClient.query(readOptions(notificationEndpoints.unread, {}, scope)),
  ]);

/** Loads what the first screen needs before anything renders. A failure shows there, if it is still one by then. */
export async function prefetchFirstReads({ pathname, searchParams }: URL) {
  if (!useSession.getState().token) return;
  const me = await queryClient.query(meOptions()).catch(noop);
  const membership = me && pickMembership(me, useCurrentClub.getState().clubId);
  if (me && membership?.status === 'active') {
    const scope = { userId: me.user.id, clubId: membership.clubId };
    const club = queryClient.query(clubOptions(scope.clubId)).catch(noop);
    if (pathname === '/') void readHome(scope);
    if (pathname === '/courts') {
      learnOffsets(membership);
      const now = new Date(Date.now() + useConnection.getState().clockOffset);
      const date = searchParams.get('date') ?? dayOf(now, membership.timeZone);
      queryClient.query(readOptions(courtEndpoints.availability, { date }, scope)).catch(noop);
    }
    await club;
  }
  settleCurrentClub();
}
