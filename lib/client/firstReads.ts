import { noop } from '@tanstack/react-query';

import { dayOf } from '@/lib/rules/clubTime';
import { learnOffsets } from '@/lib/rules/zoneOffsets';
import { serverTime } from '@/store/useConnection';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';
import { readAddressOf } from '@/types/endpoint';
import { clubEndpoints } from '@/types/endpoints/clubs';
import { courtEndpoints } from '@/types/endpoints/courts';
import { homeEndpoints, readHome } from '@/types/endpoints/home';

import { problemOf } from './ApiError';
import { call } from './call';
import { queryClient } from './queryClient';
import { pagedOptions, prefetch, readOptions } from './reads';
import { clubOptions, meOptions, pickMembership, settleCurrentClub } from './session';

/** Home's reads travel in one request, since each costs a slow phone more than its reply does. */
const askHome = (clubId: string | null) =>
  call(homeEndpoints.get, {}, { clubId }).then(
    ({ replies }) => replies,
    // Each read would only wait as long again for a server that does not answer.
    (error: unknown) => (problemOf(error).code === 'unreachable' ? Promise.reject(error) : undefined),
  );

type HomeReplies = ReturnType<typeof askHome>;

/** `guess` was asked for before the club was known, and is used if it turns out to be this club's. */
function prefetchHome(scope: { userId: string; clubId: string }, guess?: HomeReplies) {
  async function loadHome() {
    const guessed = await guess;
    return guessed?.[readAddressOf(clubEndpoints.get, { clubId: scope.clubId })]
      ? guessed
      : askHome(scope.clubId);
  }
  let home: HomeReplies | undefined;
  const asked = new Set<string>();
  const ask: typeof call = async (endpoint, input, options) => {
    const address = readAddressOf(endpoint, input);
    // A refetch must reach the server.
    if (asked.has(address)) return call(endpoint, input, options);
    asked.add(address);
    const reply = (await (home ??= loadHome()))?.[address];
    return reply ? JSON.parse(reply) : call(endpoint, input, options);
  };
  readHome(
    {
      whole: (endpoint, input) =>
        void queryClient.query(readOptions(endpoint, input, scope, ask)).catch(noop),
      paged: (endpoint, input) =>
        void queryClient.infiniteQuery(pagedOptions(endpoint, input, scope, ask)).catch(noop),
    },
    scope.userId,
    scope.clubId,
  );
}

/** Loads what the first screen needs before anything renders. A failure shows there, if it is still one by then. */
export async function prefetchFirstReads({ pathname, searchParams }: URL) {
  if (!useSession.getState().token) return;
  const account = queryClient.query(meOptions()).catch(noop);
  const saved = useCurrentClub.getState();
  const guess = pathname === '/' && !saved.me ? askHome(saved.clubId) : undefined;
  guess?.catch(noop);
  const me = saved.me ?? (await account);
  const membership = me && pickMembership(me, useCurrentClub.getState().clubId);
  if (me && membership?.status === 'active') {
    const scope = { userId: me.user.id, clubId: membership.clubId };
    if (pathname === '/') prefetchHome(scope, guess);
    if (pathname === '/courts') {
      learnOffsets(membership);
      const date = searchParams.get('date') ?? dayOf(new Date(serverTime()), membership.timeZone);
      prefetch(courtEndpoints.availability, { date }, scope);
    }
    await queryClient.query(clubOptions(scope.clubId)).catch(noop);
  }
  await account;
  settleCurrentClub();
}
