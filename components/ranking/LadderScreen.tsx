import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';

import { TabScreen } from '@/components/frames/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHead } from '@/components/ui/SectionHead';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useConnectedIds } from '@/lib/hooks/useConnections';
import { useMe } from '@/lib/hooks/useMe';
import { useLadder } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';
import { shiftDay } from '@/lib/rules/clubTime';
import { foldForSearch } from '@/lib/rules/search';
import type { Ladder, LadderEntry } from '@/types/ranking';

import { LadderFooter } from './LadderFooter';
import { LadderRow } from './LadderRow';

const RECENT_DAYS = 14;
const VIEWS = ['everyone', 'connections'] as const;
const SECTIONS = ['ranked', 'provisional'] as const;

type Line = LadderEntry | keyof Ladder;

function linesOf(ladder: Ladder, search: string, only: (userId: string) => boolean): Line[] {
  const typed = foldForSearch(search);
  const isShown = ({ user }: LadderEntry) =>
    only(user.id) && (typed === '' || foldForSearch(user.displayName).includes(typed));
  return SECTIONS.flatMap((section) => {
    const entries = ladder[section].filter(isShown);
    return entries.length > 0 ? [section, ...entries] : [];
  });
}

export function LadderScreen() {
  const { t } = useText();
  const viewerId = useMe().user.id;
  const query = useLadder();
  const connectedIds = useConnectedIds();
  const recentSince = shiftDay(useClubTime().today, -RECENT_DAYS);
  const [search, setSearch] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('everyone');
  const list = useRef<FlashListRef<Line>>(null);

  const ladder = query.data;
  const isAlone = view === 'connections' && connectedIds.size === 0;
  const lines = useMemo(() => {
    const isInView = (userId: string) =>
      view === 'everyone' || userId === viewerId || connectedIds.has(userId);
    return ladder && !isAlone ? linesOf(ladder, search, isInView) : [];
  }, [ladder, isAlone, search, view, viewerId, connectedIds]);
  const own = lines.find(
    (line): line is LadderEntry => typeof line !== 'string' && line.user.id === viewerId,
  );

  function findMe() {
    if (own) void list.current?.scrollToItem({ item: own, viewPosition: 0.4 });
  }

  const header = (
    <>
      <Segments
        label={t('matches.ladder.view')}
        options={VIEWS.map((value) => ({ value, label: t(`matches.ladder.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <SearchField label={t('matches.ladder.search')} onSearch={setSearch} />
      {ladder?.ranked.length === 0 && <Notice tone="muted" message={t('matches.ladder.noneRanked')} />}
    </>
  );
  const empty = isAlone ? (
    <EmptyState
      icon="people-outline"
      title={t('matches.ladder.noConnectionsTitle')}
      message={t('matches.ladder.noConnectionsMessage')}
      action={{ label: t('matches.ladder.findMembers'), onPress: () => router.push('/connections') }}
    />
  ) : (
    <EmptyState icon="search" title={t('common.noResults')} message={t('matches.ladder.noResultsMessage')} />
  );

  return (
    <TabScreen
      title={t('common.tabs.ranking')}
      scroll={false}
      footer={<LadderFooter own={own} onFindMe={findMe} />}
    >
      <List
        listRef={list}
        items={lines}
        header={header}
        keyOf={(line) => (typeof line === 'string' ? line : line.user.id)}
        typeOf={(line) => typeof line}
        renderItem={(line) =>
          typeof line === 'string' ? (
            <SectionHead title={t(`matches.ladder.${line}`)} />
          ) : (
            <LadderRow entry={line} viewerId={viewerId} recentSince={recentSince} />
          )
        }
        empty={
          <QueryView query={query} skeleton={<Skeleton shape="row" count={8} />}>
            {() => empty}
          </QueryView>
        }
        onRefresh={query.refetch}
      />
    </TabScreen>
  );
}
