import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { call } from '@/lib/client/call';
import { keepOfflineCache } from '@/lib/client/offlineCache';
import { queryClient } from '@/lib/client/queryClient';
import { clubOptions, meOptions, settleCurrentClub } from '@/lib/client/session';
import { staySynced } from '@/lib/client/staySynced';
import { useCurrentClub } from '@/store/useCurrentClub';
import { usePreferences } from '@/store/usePreferences';
import { accountEndpoints } from '@/types/endpoints/account';
import type { Language } from '@/types/people';

import { useOnline } from './useOnline';

/** Mails and alerts are written on the server, which so has to know the language that the app is read in. */
function useLanguageOnAccount(onAccount?: Language) {
  const language = usePreferences((preferences) => preferences.language);
  const isReady = useOnline() && onAccount !== undefined;
  // Not when the account's changes, or two devices in different languages would take turns for ever.
  const report = useEffectEvent(() => {
    if (language !== onAccount) call(accountEndpoints.updateMe, { language }).catch(() => {});
  });
  useEffect(() => {
    if (isReady) report();
  }, [language, isReady]);
}

/** Keeps the account, its clubs and the live channel current while someone is signed in. */
export function useAccountSync(token: string) {
  const { user, memberships = [] } = useQuery(meOptions()).data ?? {};
  useLanguageOnAccount(user?.language);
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
