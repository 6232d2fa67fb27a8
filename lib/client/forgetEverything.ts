import { eraseCachedFiles } from '@/lib/device/cachedFiles';
import { tokenStorage } from '@/lib/device/tokenStorage';
import { onSignOut, wipePersonalData } from '@/store/personal';
import { useSession } from '@/store/useSession';

import { queryClient } from './queryClient';

onSignOut(tokenStorage.erase);
onSignOut(eraseCachedFiles);
onSignOut(() => queryClient.clear());

/** Returns to sign-in and leaves nothing of the member on this phone. */
export function forgetEverything({ wasRevoked = false } = {}) {
  useSession.setState({ token: null, userId: null, wasRevoked });
  return wipePersonalData();
}
