import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { AccountExits } from '@/components/account/AccountExits';
import { AskToProve } from '@/components/account/AskToProve';
import { enterClub } from '@/components/clubs/enterClub';
import { RequestStatus } from '@/components/clubs/RequestStatus';
import { RosterOffers } from '@/components/clubs/RosterOffers';
import { startOver } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Skeleton } from '@/components/ui/Skeleton';
import { toast } from '@/components/ui/Toast';
import { refreshEverything } from '@/lib/hooks/useEndpoint';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';

// The live channel follows one club, which is not this one for a member of another.
const ASK_AGAIN_MS = 10_000;

export default function WaitingScreen() {
  const { t } = useText();
  const params = useLocalSearchParams<{ clubId?: string }>();
  const [clubId] = useState(params.clubId ?? useCurrentClub.getState().clubId);
  const request = useMe().memberships.find((membership) => membership.clubId === clubId);
  const { status = 'left', clubName } = request ?? {};

  useFocusEffect(
    useCallback(() => {
      if (!clubId || status === 'left') return startOver('/clubs');
      if (status === 'active') {
        toast(t('account.waiting.approved', { club: clubName }));
        return void enterClub(clubId);
      }
      const timer = setInterval(refreshEverything, ASK_AGAIN_MS);
      return () => clearInterval(timer);
    }, [clubId, clubName, status, t]),
  );

  return (
    <Screen title={t('account.waiting.title')} backTo="/clubs" onRefresh={refreshEverything}>
      <RosterOffers />
      {request && status !== 'active' ? <RequestStatus request={request} /> : <Skeleton />}
      <AskToProve />
      <SectionHead title={t('profile.account')} />
      <AccountExits />
    </Screen>
  );
}
