import { PendingAnswers } from '@/components/invitations/PendingAnswers';
import { MatchesToConfirm } from '@/components/matches/MatchesToConfirm';
import { PushBanner } from '@/components/notifications/PushBanner';
import { RatingCard } from '@/components/ranking/RatingCard';
import { TabScreen } from '@/components/ui/TabScreen';
import { refreshEverything } from '@/lib/client/queryClient';
import { useText } from '@/lib/i18n';

export default function HomeScreen() {
  const { t } = useText();
  return (
    <TabScreen title={t('common.tabs.home')} onRefresh={refreshEverything}>
      <PushBanner />
      <MatchesToConfirm />
      <PendingAnswers />
      <RatingCard />
    </TabScreen>
  );
}
