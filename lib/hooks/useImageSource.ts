import { useMemo } from 'react';

import { bearer } from '@/lib/client/call';
import { serverOrigin } from '@/lib/client/serverOrigin';
import { useSession } from '@/store/useSession';

/** How expo-image fetches a path on the server as the signed-in user. */
export function useImageSource(path: string) {
  const token = useSession((session) => session.token);
  return useMemo(
    () => (token ? { uri: serverOrigin() + path, headers: bearer(token) } : null),
    [path, token],
  );
}
