// First, before any schema is built.
import '@/lib/device/noEval';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useEffect } from 'react';

import { AlertListener } from '@/components/notifications/AlertListener';
import { queryClient } from '@/lib/client/queryClient';
import { restoreSession } from '@/lib/client/session';
import { useAccountSync } from '@/lib/hooks/useAccountSync';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';

import { useLateAnswers } from './useLateAnswers';

function SignedInWork({ token }: { token: string }) {
  useAccountSync(token);
  useLateAnswers();
  // Alerts are asked for once there is a club to hear from, when the question makes sense.
  const hasClub = useCurrentClub(({ me, clubId }) => me !== null && clubId !== null);
  return hasClub ? <AlertListener /> : null;
}

/** Server data, the saved session and the live channel, for everything inside. */
export function AppProviders({ children }: { children: ReactNode }) {
  const token = useSession((session) => (session.restored ? session.token : null));
  // The first screen is drawn first.
  const hasDrawn = useDeferredValue(true, false);

  useEffect(() => {
    // The web app does this before its first render.
    if (!useSession.getState().restored) void restoreSession();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {token && hasDrawn && <SignedInWork key={token} token={token} />}
      {children}
    </QueryClientProvider>
  );
}
