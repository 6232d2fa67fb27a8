import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { queryClient } from '@/lib/client/queryClient';
import { restoreSession } from '@/lib/client/session';
import { useAccountSync } from '@/lib/hooks/useAccountSync';
import { useSession } from '@/store/useSession';

function SignedInWork({ token }: { token: string }) {
  useAccountSync(token);
  return null;
}

/** Server data, the saved session and the live channel, for everything inside. */
export function AppProviders({ children }: { children: ReactNode }) {
  const token = useSession((session) => (session.restored ? session.token : null));

  useEffect(() => {
    void restoreSession();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {token && <SignedInWork key={token} token={token} />}
      {children}
    </QueryClientProvider>
  );
}
