import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { startOver } from '@/components/ui/navigation';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useFollowInviteLink } from '@/lib/hooks/useInviteLinks';
import { useAdmission } from '@/lib/hooks/useMe';
import { currentText } from '@/lib/i18n';
import { dropJoinWish, useJoinWish } from '@/store/useJoinWish';

/** Follows a club link to Home or the waiting screen: on a tap, or by itself after the sign-in that it asked for. */
export function useJoining(token: string, clubName: string) {
  const admission = useAdmission();
  const isSignedIn = admission !== 'loading' && admission !== 'signedOut';
  const { mutateAsync: follow, isPending } = useFollowInviteLink();

  const join = useCallback(
    () =>
      quickAction(follow({ token }), ({ clubId, status }) => {
        if (status !== 'active') return startOver({ pathname: '/clubs/waiting', params: { clubId } });
        toast(currentText().t('social.join.welcome', { club: clubName }));
        startOver('/');
      }),
    [clubName, follow, token],
  );

  useFocusEffect(
    useCallback(() => {
      const isWished = useJoinWish.getState().wish?.token === token;
      dropJoinWish();
      if (isWished && isSignedIn) join();
    }, [isSignedIn, join, token]),
  );

  return { join, isPending };
}
