import { replaceEqualDeep } from '@tanstack/react-query';

import { tokenStorage } from '@/lib/device/tokenStorage';
import { learnOffsets } from '@/lib/rules/zoneOffsets';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';
import type { Me, SignIn } from '@/types/account';
import { accountEndpoints } from '@/types/endpoints/account';
import { clubEndpoints } from '@/types/endpoints/clubs';

import { call } from './call';
import { forgetEverything } from './forgetEverything';
import { restoreOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';
import { currentScope, readOptions } from './reads';
import { keepForRevoking, revokeKeptTokens } from './revoking';

export const meOptions = () => readOptions(accountEndpoints.me, {});

export const clubOptions = (clubId: string) =>
  readOptions(clubEndpoints.get, { clubId }, { ...currentScope(), clubId });

/** An active membership beats a pending one, and among equals the wanted club wins. */
export function pickMembership({ memberships }: Me, wantedClubId: string | null) {
  const active = memberships.filter(({ status }) => status === 'active');
  const candidates = active.length > 0 ? active : memberships.filter(({ status }) => status === 'pending');
  return candidates.find(({ clubId }) => clubId === wantedClubId) ?? candidates[0];
}

/** Derives the current club from the cache. It waits for the club's settings, so no screen is ever without them. */
export function settleCurrentClub(wantedClubId = useCurrentClub.getState().clubId) {
  const me = queryClient.getQueryData(meOptions().queryKey);
  if (!me) return;
  me.memberships.forEach(learnOffsets);
  const membership = pickMembership(me, wantedClubId);
  let club = null;
  if (membership?.status === 'active') {
    const settings = queryClient.getQueryData(clubOptions(membership.clubId).queryKey);
    if (!settings) return;
    club = { ...settings, role: membership.role };
  }
  const current = useCurrentClub.getState();
  const settled = replaceEqualDeep(current, { me, club, clubId: membership?.clubId ?? null });
  if (settled !== current) useCurrentClub.setState(settled);
}

/** Makes a club the current one: at once when it is known, else after loading it, as after creating or joining. */
export async function switchClub(clubId: string) {
  settleCurrentClub(clubId);
  if (useCurrentClub.getState().club?.id === clubId) return;
  // Not through the cache, where a request from before the change may still be in flight.
  const me = await call(accountEndpoints.me, {});
  const membership = pickMembership(me, clubId);
  if (membership?.status === 'active') await queryClient.query(clubOptions(membership.clubId));
  queryClient.setQueryData(meOptions().queryKey, me);
  settleCurrentClub(clubId);
}

/** Reads back what the phone saved, so that the first screen needs no request. */
export async function restoreSession() {
  const [token] = await Promise.all([
    tokenStorage.read().catch(() => null),
    useSession.persist.rehydrate(),
    useCurrentClub.persist.rehydrate(),
  ]);
  // The iOS keychain outlives an uninstall; a token without its user is such a leftover.
  if (token && useSession.getState().userId) {
    useSession.setState({ token });
    await restoreOfflineCache();
    settleCurrentClub();
  } else {
    await forgetEverything();
  }
  useSession.setState({ restored: true });
  void revokeKeptTokens();
}

export async function startSession({ token, user }: SignIn) {
  await tokenStorage.write(token);
  useSession.setState({ token, userId: user.id, wasRevoked: false });
}

/** The phone forgets the member at once. The server is told as soon as it can be reached. */
export async function signOut() {
  const { token } = useSession.getState();
  if (token) await keepForRevoking(token);
  await Promise.all([revokeKeptTokens(), forgetEverything()]);
}
