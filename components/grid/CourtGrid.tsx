import { startTransition, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { useConnectedIds } from '@/lib/hooks/useConnections';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { useText } from '@/lib/i18n';
import {
  type GridPiece,
  type GridRow,
  lastEdgePassed,
  lengthOf,
  offsetOf,
  rowsOf,
} from '@/lib/rules/gridLayout';
import { hasPassed } from '@/lib/rules/ranges';
import { colors, radius } from '@/lib/theme';
import type { Availability, Court } from '@/types/courts';

import { cellFaces } from './cellFace';
import { CourtColumn } from './CourtColumn';
import { CourtNames, RowTimes } from './GridEdges';
import { CELL_INSET, gridMeasures } from './gridMeasures';
import { NowLine, NowTag, tagCovers } from './NowMarker';
import { PinnedFrame } from './PinnedFrame';
import { useDrawnCourts } from './useDrawnCourts';

/** How much of the earlier row stays in view above the time that the grid opens at. */
const LEAD_IN = 20;

interface Props {
  day: Availability;
  /** Another day is on its way: `day` only lends its shape, which keeps the scroll position. */
  loading: boolean;
  /** The time to open at, instead of now. */
  openAt?: string;
  onPick: (court: Court, piece: GridPiece) => void;
  onRefresh: () => unknown;
}

export function CourtGrid({ day, loading, openAt, onPick, onRefresh }: Props) {
  const text = useText();
  const time = useClubTime();
  const now = useNow();
  const userId = useMe().user.id;
  const connectedIds = useConnectedIds();
  const { slotMinutes } = useClub();
  const { width, fontScale } = useWindowDimensions();
  const [firstInView, setFirstInView] = useState(0);
  const pick = useStableCallback(onPick);

  const { courts, slots, closedSlots } = day;
  const rows = useMemo(() => rowsOf(slots, closedSlots), [slots, closedSlots]);
  const passed = lastEdgePassed(rows, now);
  const faceOf = useMemo(
    () => cellFaces(rows, { text, userId, connectedIds, passed }, time),
    [rows, text, userId, connectedIds, passed, time],
  );

  const measures = gridMeasures(width, courts.length, slotMinutes, fontScale);
  const { courtWidth, courtsInView, minuteHeight } = measures;
  const topOf = (instant: string) => offsetOf(rows, instant) * minuteHeight;
  const isRunning = !loading && rows.some(({ start, end }) => hasPassed(start, now) && !hasPassed(end, now));
  const nowTop = topOf(now.toISOString());
  const isUnderNowTag = ({ offset }: GridRow) => tagCovers(nowTop, offset * minuteHeight);
  const target = openAt ?? (day.date === time.today ? passed : null);
  const first = Math.max(0, Math.min(firstInView, courts.length - courtsInView));
  const last = first + courtsInView - 1;
  const distances = courts.map((_, index) => Math.max(0, first - index, index - last));
  const drawn = useDrawnCourts(day.date, distances);

  return (
    <PinnedFrame
      label={text.t('grid.label')}
      headerHeight={measures.headerHeight}
      sideWidth={measures.timesWidth}
      bodyWidth={courts.length * courtWidth}
      top={target === null ? null : Math.max(0, topOf(target) - LEAD_IN)}
      anchor={`${day.date} ${openAt}`}
      onScrollAcross={(left) => startTransition(() => setFirstInView(Math.floor(left / courtWidth)))}
      onRefresh={onRefresh}
      header={<CourtNames courts={courts} width={courtWidth} />}
      side={
        <>
          <RowTimes
            rows={rows}
            minuteHeight={minuteHeight}
            covered={isRunning ? rows.find(isUnderNowTag) : undefined}
          />
          {isRunning && <NowTag top={nowTop} time={time.time(now)} />}
        </>
      }
    >
      <View style={{ height: lengthOf(rows) * minuteHeight }}>
        {isRunning && <NowLine top={nowTop} />}
        {loading ? (
          <View accessible role="progressbar" aria-label={text.t('common.loading')} style={styles.skeleton}>
            {courts.map(({ id }) => (
              <View key={id} style={styles.bar} />
            ))}
          </View>
        ) : (
          courts.map(
            (court, index) =>
              drawn.includes(index) && (
                <CourtColumn
                  key={court.id}
                  inView={distances[index] === 0}
                  court={court}
                  rows={rows}
                  bookings={day.bookings.filter(({ courtId }) => courtId === court.id)}
                  blocks={day.blocks.filter(({ courtId }) => courtId === court.id)}
                  faceOf={faceOf}
                  passedOffset={offsetOf(rows, passed)}
                  left={index * courtWidth}
                  width={courtWidth}
                  minuteHeight={minuteHeight}
                  onPick={pick}
                />
              ),
          )
        )}
      </View>
    </PinnedFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, flexDirection: 'row' },
  bar: { flex: 1, margin: CELL_INSET, borderRadius: radius.row, backgroundColor: colors.card },
});
