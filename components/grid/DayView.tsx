import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView, type ViewableQuery } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { drawnDay, type GridPiece } from '@/lib/rules/gridLayout';
import { COLUMN_WIDTH, space } from '@/lib/theme';
import type { Availability, Court } from '@/types/courts';

import { CourtGrid } from './CourtGrid';

interface Props {
  query: ViewableQuery<Availability>;
  openAt?: string;
  /** The booking that a new time is being picked for. Its own cells are free to it. */
  movingId?: string;
  onPick: (court: Court, piece: GridPiece) => void;
  onFindFree: () => void;
}

const hasCells = ({ courts, slots, closedSlots }: Availability) =>
  courts.length > 0 && slots.length + closedSlots.length > 0;

/** The grid of a day, or the reason why there is none. */
export function DayView({ query, openAt, movingId, onPick, onFindFree }: Props) {
  const { t } = useText();
  const isAdmin = useClub().role === 'admin';
  const refreshControl = useRefreshControl(query.refetch);
  const [lastDay, setLastDay] = useState(query.data);
  if (query.data && query.data.date !== lastDay?.date) setLastDay(query.data);

  const day = query.data ?? (query.error ? undefined : lastDay);
  const shown = useMemo(() => day && drawnDay(day, movingId), [day, movingId]);
  if (shown && hasCells(shown)) {
    return (
      <CourtGrid
        day={shown}
        loading={!query.data}
        openAt={query.data && openAt}
        onPick={onPick}
        onRefresh={query.refetch}
      />
    );
  }

  const reason = ({ courts }: Availability): ReactNode =>
    courts.length === 0 ? (
      <EmptyState
        icon="grid-outline"
        title={t('grid.noCourts')}
        message={t(isAdmin ? 'grid.noCourtsAdmin' : 'grid.noCourtsMember')}
        action={
          isAdmin
            ? { label: t('grid.addCourt'), onPress: () => router.push('/admin/courts?add=1') }
            : undefined
        }
      />
    ) : (
      <EmptyState
        icon="moon-outline"
        title={t('grid.closedDay')}
        message={t('grid.closedDayMessage')}
        action={{ label: t('grid.nextFree.title'), onPress: onFindFree }}
      />
    );
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.message}>
      <QueryView query={query} skeleton={<Skeleton count={4} />}>
        {reason}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, padding: space.lg },
});
