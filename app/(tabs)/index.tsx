import { AdminEntry } from '@/components/admin/AdminEntry';
import { ConnectionSessions } from '@/components/booking/ConnectionSessions';
import { NextBookingCard } from '@/components/booking/NextBookingCard';
import { useWordOfRemoval } from '@/components/clubs/useWordOfRemoval';
import { NextEventCard } from '@/components/events/NextEventCard';
import { TabScreen } from '@/components/frames/TabScreen';
import { FirstConnections } from '@/components/home/FirstConnections';
import { FirstSteps } from '@/components/home/FirstSteps';
import { Greeting } from '@/components/home/Greeting';
import { PendingAnswers } from '@/components/invitations/PendingAnswers';
import { MatchesToConfirm } from '@/components/matches/MatchesToConfirm';
import { LatestNewsCard } from '@/components/news/LatestNewsCard';
import { PushBanner } from '@/components/notifications/PushBanner';
import { RatingCard } from '@/components/ranking/RatingCard';
import { TeamInvites } from '@/components/teams/TeamInvites';
import { Shortcuts } from '@/components/ui/Shortcuts';
import { refreshEverything } from '@/lib/client/queryClient';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function HomeScreen() {
  const { t } = useText();
  const isAdmin = useClub().role === 'admin';
  useWordOfRemoval();
  return (
    <TabScreen title={t('common.tabs.home')} onRefresh={refreshEverything}>
      <Greeting />
      <Shortcuts
        links={[
          { icon: 'grid', label: t('home.book'), href: '/courts' },
          { icon: 'people', label: t('home.sessions'), href: '/sessions' },
          { icon: 'calendar', label: t('profile.schedule'), href: '/schedule' },
        ]}
      />
      {isAdmin && <AdminEntry />}
      {isAdmin && <FirstSteps />}
      <NextBookingCard />
      <RatingCard />
      <MatchesToConfirm />
      <PendingAnswers />
      <TeamInvites />
      <PushBanner />
      <FirstConnections />
      <ConnectionSessions />
      <NextEventCard />
      <LatestNewsCard />
    </TabScreen>
  );
}
