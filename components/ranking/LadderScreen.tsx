import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';

import { TabScreen } from '@/components/frames/TabScreen';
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
import { useLadder, useLeadersAhead } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';
import { instantAt, shiftDay } from '@/lib/rules/clubTime';
import { ACTIVE_DAYS, narrowed, rankMoves } from '@/lib/rules/ladder';
import { searchFor } from '@/lib/rules/search';
import type { Ladder, LadderEntry } from '@/types/ranking';

import { EmptyLadder, type LadderFilter, LadderFilters } from './LadderFilters';
import { LadderFooter } from './LadderFooter';
import { LadderRow } from './LadderRow';
import { Leaders } from './Leaders';

const RECENT_DAYS = 14;
const VIEWS = ['ladder', 'month', 'year'] as const;
const SECTIONS = ['ranked', 'provisional'] as const;

type Line = LadderEntry | keyof Ladder;

const linesOf = (ladder: Ladder, isShown: (entry: LadderEntry) => boolean): Line[] =>
  SECTIONS.flatMap((section) => {
    const entries = ladder[section].filter(isShown);
    return entries.length > 0 ? [section, ...entries] : [];
  });

export function LadderScreen() {
  const { t } = useText();
  const viewerId = useMe().user.id;
  const query = useLadder();
  useLeadersAhead();
  const connectedIds = useConnectedIds();
  const { today, timeZone } = useClubTime();
  const recentSince = shiftDay(today, -RECENT_DAYS);
  const [search, setSearch] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('ladder');
  const [filter, setFilter] = useState<LadderFilter>({});
  const list = useRef<FlashListRef<Line>>(null);

  const { division, active, connections } = filter;
  const since = active ? instantAt(shiftDay(today, -ACTIVE_DAYS), '00:00', timeZone) : undefined;
  const ladder = useMemo(
    () => query.data && narrowed(query.data, { division, since }),
    [query.data, division, since],
  );
  const climbs = useMemo(() => ladder && rankMoves(ladder), [ladder]);
  const isAlone = Boolean(connections) && connectedIds.size === 0;
  const lines = useMemo(() => {
    if (!ladder || isAlone || view !== 'ladder') return [];
    const isFound = searchFor(search);
    const isInView = (userId: string) => !connections || userId === viewerId || connectedIds.has(userId);
    return linesOf(ladder, ({ user }) => isInView(user.id) && isFound(user.displayName));
  }, [ladder, isAlone, view, search, connections, viewerId, connectedIds]);
  const own = lines.find(
    (line): line is LadderEntry => typeof line !== 'string' && line.user.id === viewerId,
  );

  function findMe() {
    if (own) void list.current?.scrollToItem({ item: own, viewPosition: 0.4 });
  }

  function changeView(next: typeof view) {
    setView(next);
    setSearch('');
  }

  const header = (
    <>
      <Segments
        label={t('matches.ladder.view')}
        options={VIEWS.map((value) => ({ value, label: t(`matches.ladder.views.${value}`) }))}
        value={view}
        onChange={changeView}
      />
      <LadderFilters filter={filter} onChange={setFilter} divisionOnly={view !== 'ladder'} />
      {view === 'ladder' && <SearchField label={t('matches.ladder.search')} onSearch={setSearch} />}
      {view === 'ladder' && query.data?.ranked.length === 0 && (
        <Notice tone="muted" message={t('matches.ladder.noneRanked')} />
      )}
    </>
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
            <LadderRow
              entry={line}
              climb={climbs?.get(line.user.id) ?? 0}
              viewerId={viewerId}
              recentSince={recentSince}
            />
          )
        }
        empty={
          view === 'ladder' ? (
            <QueryView query={query} skeleton={<Skeleton shape="row" count={8} />}>
              {() => <EmptyLadder isAlone={isAlone} isSearching={search !== ''} />}
            </QueryView>
          ) : (
            <Leaders period={view} division={division} />
          )
        }
        onRefresh={query.refetch}
      />
    </TabScreen>
  );
}
