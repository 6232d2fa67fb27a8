import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepOfflineCache } from '@/lib/client/offlineCache';
import { queryClient } from '@/lib/client/queryClient';
import { clubOptions, meOptions, settleCurrentClub } from '@/lib/client/session';
import { staySynced } from '@/lib/client/staySynced';
import { useCurrentClub } from '@/store/useCurrentClub';

/** Keeps the account, its clubs and the live channel current while someone is signed in. */
export function useAccountSync(token: string) {
  const memberships = useQuery(meOptions()).data?.memberships ?? [];
  // Every club's settings are at hand, so that switching is instant and works offline.
  useQueries({
    queries: memberships.filter(({ status }) => status === 'active').map(({ clubId }) => clubOptions(clubId)),
  });

  useEffect(() => keepOfflineCache(), []);
  useEffect(
    () => queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && settleCurrentClub()),
    [],
  );

  const clubId = useCurrentClub((current) => current.clubId);
  // Approval changes what the socket may hear, so it connects again.
  const isActive = useCurrentClub(({ club }) => club !== null);
  useEffect(() => staySynced(token, clubId), [token, clubId, isActive]);
}
