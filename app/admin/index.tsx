import { router } from 'expo-router';
import { Fragment } from 'react';

import { usePeriod } from '@/components/admin/numbers/PeriodChoice';
import { ClubReach } from '@/components/alerts/ClubReach';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useWaitingCounts } from '@/lib/hooks/useAdmin';
import { useAdminPagesAhead } from '@/lib/hooks/useScreensAhead';
import { useText } from '@/lib/i18n';

const QUEUES = [
  { queue: 'requests', href: '/admin/members?show=requests' },
  { queue: 'disputes', href: '/admin/disputes' },
  { queue: 'reports', href: '/admin/reports' },
] as const;

const SECTIONS = [
  {
    section: 'play',
    pages: [
      { page: 'courts', icon: 'grid-outline' },
      { page: 'hours', icon: 'time-outline' },
      { page: 'booking-rules', icon: 'options-outline' },
      { page: 'blocks', icon: 'rainy-outline' },
      { page: 'events', icon: 'trophy-outline' },
    ],
  },
  {
    section: 'people',
    pages: [
      { page: 'members', icon: 'people-outline' },
      { page: 'roster', icon: 'list-outline' },
      { page: 'links', icon: 'link-outline' },
    ],
  },
  {
    section: 'club',
    pages: [
      { page: 'news', icon: 'newspaper-outline' },
      { page: 'club', icon: 'information-circle-outline' },
    ],
  },
  {
    section: 'numbers',
    pages: [
      { page: 'usage', icon: 'stats-chart-outline' },
      { page: 'exports', icon: 'download-outline' },
      { page: 'audit', icon: 'receipt-outline' },
    ],
  },
] as const;

export default function AdminScreen() {
  const { t } = useText();
  const waiting = useWaitingCounts();
  useAdminPagesAhead(usePeriod('month').days);
  return (
    <Screen title={t('admin.title')} onRefresh={waiting.refetch}>
      <SectionHead title={t('admin.sections.waiting')} />
      <QueryView query={waiting}>
        {(counts) => (
          <Tiles>
            {QUEUES.map(({ queue, href }) => (
              <Tile
                key={queue}
                value={counts[queue]}
                label={t(`admin.tiles.${queue}`)}
                tone={counts[queue] > 0 ? 'accent' : 'muted'}
                onPress={() => router.push(href)}
              />
            ))}
          </Tiles>
        )}
      </QueryView>
      {SECTIONS.map(({ section, pages }) => (
        <Fragment key={section}>
          <SectionHead title={t(`admin.sections.${section}`)} />
          <MenuGroup>
            {pages.map(({ page, icon }) => (
              <MenuRow
                key={page}
                icon={icon}
                label={t(`admin.pages.${page}`)}
                onPress={() => router.push(`/admin/${page}`)}
              />
            ))}
          </MenuGroup>
        </Fragment>
      ))}
      <ClubReach />
    </Screen>
  );
}
