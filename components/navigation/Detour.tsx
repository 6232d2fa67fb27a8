import { type Href, useGlobalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isAppPath, startOver } from '@/components/ui/navigation';
import { useSession } from '@/store/useSession';

interface Props {
  to: Href;
  fromSignIn: boolean;
  /** Who was signed in while the screen was open. Nobody was, if a link led to it. */
  openedBy: string | null;
}

/** Where a member was when the server ended their sign-in. It is not in the address, where the next user would follow it. */
let interrupted: { userId: string; href: string } | null = null;

/** Leads away from a screen that may not be seen, and back to it after sign-in. Signing out on purpose starts afresh. */
export function Detour({ to, fromSignIn, openedBy }: Props) {
  const here = useUnstableGlobalHref();
  const { next } = useGlobalSearchParams();

  const leave = useEffectEvent(() => {
    const { userId, wasRevoked } = useSession.getState();
    if (fromSignIn) {
      const resumed = next ?? (interrupted?.userId === userId && interrupted.href);
      interrupted = null;
      return startOver(isAppPath(resumed) ? resumed : to);
    }
    if (to !== '/sign-in' || here === '/') return startOver(to);
    if (!openedBy) return startOver({ pathname: '/sign-in', params: { next: here } });
    interrupted = wasRevoked ? { userId: openedBy, href: here } : null;
    startOver(to);
  });
  useEffect(() => leave(), [to]);

  return null;
}
