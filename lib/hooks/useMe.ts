import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshEverything } from '@/lib/client/queryClient';
import { clubOptions, meOptions } from '@/lib/client/session';
import type { Standing } from '@/lib/rules/routeAccess';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';

export { signOut, startSession, switchClub } from '@/lib/client/session';

/** A guarded screen renders once more on its way out, after sign-out or leaving; it keeps what it had. */
function useLastKnown<Value>(value: Value | null, what: string) {
  const [known, setKnown] = useState(value);
  if (value !== null && value !== known) setKnown(value);
  const latest = value ?? known;
  if (latest === null) throw new Error(`This screen needs ${what}, so it belongs behind the route guard`);
  return latest;
}

/** The signed-in user and their memberships. For screens behind sign-in. */
export const useMe = () =>
  useLastKnown(
    useCurrentClub(({ me }) => me),
    'a signed-in user',
  );

/** The current club with its settings and the member's role. For screens of active members. */
export const useClub = () =>
  useLastKnown(
    useCurrentClub(({ club }) => club),
    'an active membership',
  );

/** Which part of the app the user may see. `loading` is the start, and the moment after sign-in. */
export function useAdmission(): Standing | 'loading' {
  const { restored, token } = useSession();
  const { me, clubId, club } = useCurrentClub();
  if (!restored) return 'loading';
  if (!token) return 'signedOut';
  if (!me) return 'loading';
  return club?.role ?? (clubId ? 'pending' : 'visitor');
}

/** Why the admission is stuck at `loading`: a start with nothing saved and no server. */
export function useAdmissionFailure() {
  useSession((session) => session.userId);
  const me = useQuery({ ...meOptions(), enabled: false });
  const clubId = me.data?.memberships.find(({ status }) => status === 'active')?.clubId ?? '';
  const club = useQuery({ ...clubOptions(clubId), enabled: false });
  return { error: me.error ?? club.error, retry: refreshEverything };
}
