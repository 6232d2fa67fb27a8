import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { goBack, hasUnsavedForm } from '@/components/ui/navigation';
import { toast } from '@/components/ui/Toast';
import { switchClub, useClub, useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

/** A shared link names its club. A member of several moves to it, so that times and live events are its own. */
export function useLinkedClub() {
  const params = useLocalSearchParams<{ clubId?: string }>();
  const linkedClubId = useIsFocused() ? params.clubId : undefined;
  const { t } = useText();
  const currentClubId = useClub().id;
  const isMember = useMe().memberships.some(
    ({ clubId, status }) => clubId === linkedClubId && status === 'active',
  );

  const enter = useEffectEvent((clubId: string) => {
    // A change of club starts every open screen afresh.
    if (clubId !== currentClubId && hasUnsavedForm()) {
      toast(t('notifications.finishFormFirst'), 'accent');
      // The link's screen is not in the router's state yet.
      return void setTimeout(() => goBack());
    }
    // Without a connection the current club stays, and the read shows that failure.
    switchClub(clubId).catch(() => {});
  });
  useEffect(() => {
    if (linkedClubId && isMember) enter(linkedClubId);
  }, [linkedClubId, isMember]);

  return { isOutsider: linkedClubId !== undefined && !isMember };
}
