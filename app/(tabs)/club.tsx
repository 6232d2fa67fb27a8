import { router, useLocalSearchParams } from 'expo-router';

import { ClubInfo } from '@/components/club/ClubInfo';
import { ClubTitle } from '@/components/club/ClubTitle';
import { TabScreen } from '@/components/frames/TabScreen';
import { MemberDirectory } from '@/components/members/MemberDirectory';
import { NewsFeed } from '@/components/news/NewsFeed';
import { PostNewsButton } from '@/components/news/PostNewsButton';
import { Segments } from '@/components/ui/Segments';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

const SECTIONS = ['news', 'info', 'members'] as const;

export default function ClubTab() {
  const { t } = useText();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'news';
  const isAdmin = useClub().role === 'admin';
  const header = (
    <>
      <ClubTitle />
      <Segments
        label={t('club.section')}
        options={SECTIONS.map((value) => ({ value, label: t(`club.sections.${value}`) }))}
        value={section}
        onChange={(chosen) => router.setParams({ section: chosen })}
      />
    </>
  );

  return (
    <TabScreen
      title={t('common.tabs.club')}
      scroll={section === 'info'}
      floating={isAdmin && section === 'news' && <PostNewsButton />}
    >
      {section === 'news' && <NewsFeed header={header} />}
      {section === 'info' && <ClubInfo header={header} />}
      {section === 'members' && <MemberDirectory header={header} />}
    </TabScreen>
  );
}
