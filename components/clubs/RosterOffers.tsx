import { Notice } from '@/components/ui/Notice';
import { quickAction } from '@/components/ui/quickAction';
import { useAskToJoin } from '@/lib/hooks/useMemberships';
import { useRosterOffers } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';

import { enterClub } from './enterClub';

/** The clubs that have the user's proven address on their roster. One tap is enough to be in. */
export function RosterOffers() {
  const { t } = useText();
  const join = useAskToJoin();
  return useRosterOffers().data?.clubs.map(({ clubId, clubName: club }) => (
    <Notice
      key={clubId}
      tone="success"
      message={t('account.welcome.offer', { club })}
      action={{
        label: t('account.welcome.accept', { club }),
        onPress: () => quickAction(join.mutateAsync({ clubId }), () => enterClub(clubId)),
      }}
    />
  ));
}
