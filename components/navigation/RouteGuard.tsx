import { type Href, useGlobalSearchParams, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { Fragment, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { isAppPath, startOver } from '@/components/ui/navigation';
import { useAdmission } from '@/lib/hooks/useMe';
import { audienceOf, detourFor } from '@/lib/rules/routeAccess';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';

import { StartingScreen } from './StartingScreen';

interface Props {
  routeName: string;
  children: ReactNode;
}

/** Wraps every screen of the root stack, so none renders for someone who may not see it. */
export function RouteGuard({ routeName, children }: Props) {
  const admission = useAdmission();
  const isRestored = useSession((session) => session.restored);
  const clubId = useCurrentClub(({ club }) => club?.id);
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(false);
  const audience = audienceOf(routeName);

  // Restoring the session may empty the cache, which would strand a read that had already begun.
  if (audience === 'anyone' && isRestored) return children;
  if (admission === 'loading') return <StartingScreen />;
  const detour = detourFor(audience, admission);
  if (detour)
    return isFocused && <Detour to={detour} fromSignIn={audience === 'guests'} wasShown={wasShown} />;
  if (!wasShown) setWasShown(true);
  // Nothing chosen or typed in one club carries over to another, where it would be saved.
  return <Fragment key={audience === 'users' ? undefined : clubId}>{children}</Fragment>;
}

function Detour({ to, fromSignIn, wasShown }: { to: Href; fromSignIn: boolean; wasShown: boolean }) {
  const here = useUnstableGlobalHref();
  const { next } = useGlobalSearchParams();
  const wasRevoked = useSession((session) => session.wasRevoked);

  const leave = useEffectEvent(() => {
    // A deep link or an interrupted visit resumes after sign-in. Signing out on purpose starts afresh.
    const resumes = to === '/sign-in' && here !== '/' && (wasRevoked || !wasShown);
    if (resumes) startOver({ pathname: '/sign-in', params: { next: here } });
    else startOver(fromSignIn && isAppPath(next) ? next : to);
  });
  useEffect(() => leave(), [to]);

  return null;
}
