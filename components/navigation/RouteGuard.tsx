import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode, useState } from 'react';

import { useAdmission } from '@/lib/hooks/useMe';
import { audienceOf, detourFor } from '@/lib/rules/routeAccess';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useSession } from '@/store/useSession';

import { Detour } from './Detour';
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
  const userId = useSession((session) => session.userId);
  const [openedBy, setOpenedBy] = useState(userId);
  if (userId && userId !== openedBy) setOpenedBy(userId);
  const audience = audienceOf(routeName);

  // Restoring the session may empty the cache, which would strand a read that had already begun.
  if (audience === 'anyone' && isRestored) return children;
  if (admission === 'loading') return <StartingScreen />;
  const detour = detourFor(audience, admission);
  if (detour)
    return isFocused && <Detour to={detour} fromSignIn={audience === 'guests'} openedBy={openedBy} />;
  // Nothing chosen or typed in one club carries over to another, where it would be saved.
  return <Fragment key={audience === 'users' ? undefined : clubId}>{children}</Fragment>;
}
