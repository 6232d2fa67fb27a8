import { AdminEntry } from '@/components/admin/AdminEntry';
import { useWordOfRemoval } from '@/components/clubs/useWordOfRemoval';
import { TabScreen } from '@/components/frames/TabScreen';
import { ClosureBanner } from '@/components/grid/ClosureBanner';
import { AroundTheClub } from '@/components/home/AroundTheClub';
import { ClubBanner } from '@/components/home/ClubBanner';
import { FirstSteps } from '@/components/home/FirstSteps';
import { PendingAnswers } from '@/components/invitations/PendingAnswers';
import { MatchesToConfirm } from '@/components/matches/MatchesToConfirm';
import { PinnedNews } from '@/components/news/PinnedNews';
import { RatingMoment } from '@/components/rating/RatingMoment';
import { RotationsUnderWay } from '@/components/rotations/RotationsUnderWay';
import { NextUp } from '@/components/schedule/NextUp';
import { TeamInvites } from '@/components/teams/TeamInvites';
import { Shortcuts } from '@/components/ui/Shortcuts';
import { refreshEverything } from '@/lib/client/queryClient';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

/** In order: what is urgent, what needs an answer, what is next, and the rest. */
export default function HomeScreen() {
  const { t } = useText();
  const isAdmin = useClub().role === 'admin';
  useWordOfRemoval();
  return (
    <TabScreen title={t('common.tabs.home')} onRefresh={refreshEverything}>
      <ClubBanner />
      <ClosureBanner />
      <PinnedNews />
      <RatingMoment />

      {isAdmin && <AdminEntry />}
      {isAdmin && <FirstSteps />}
      <MatchesToConfirm />
      <PendingAnswers />
      <TeamInvites />

      <RotationsUnderWay />
      <NextUp />
      <Shortcuts
        links={[
          { icon: 'grid', label: t('home.book'), href: '/courts' },
          { icon: 'people', label: t('home.sessions'), href: '/sessions' },
          { icon: 'calendar', label: t('profile.schedule'), href: '/schedule' },
        ]}
      />

      <AroundTheClub />
    </TabScreen>
  );
}
