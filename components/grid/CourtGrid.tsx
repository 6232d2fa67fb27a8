import { startTransition, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSideInset } from '@/components/ui/Frame';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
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
import { themedStyles } from '@/lib/theme';
import type { Availability, Court } from '@/types/courts';

import { CourtColumn } from './CourtColumn';
import { CourtNames, MoreCourts, RowTimes } from './GridEdges';
import { CELL_INSET, CELL_RADIUS, gridMeasures } from './gridMeasures';
import { NowLine, NowTag, tagCovers } from './NowMarker';
import { PinnedFrame } from './PinnedFrame';
import { useCellFaces } from './useCellFaces';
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
  const styles = useStyles();
  const text = useText();
  const time = useClubTime();
  const now = useNow();
  const { slotMinutes, minSlots, peak, timeZone } = useClub();
  const { width, fontScale } = useWindowDimensions();
  const notch = useSideInset();
  const [firstInView, setFirstInView] = useState(0);
  const [courtsEnded, setCourtsEnded] = useState(0);
  const pick = useStableCallback(onPick);

  const { courts, slots, closedSlots } = day;
  const rows = useMemo(
    () => rowsOf(slots, closedSlots, { peak, timeZone }),
    [slots, closedSlots, peak, timeZone],
  );
  const passed = lastEdgePassed(rows, now);
  const faceOf = useCellFaces(day, rows, passed);

  const measures = gridMeasures(width - 2 * notch, courts.length, slotMinutes, fontScale);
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

  /** How many courts end within the view, when it is scrolled this far. */
  const endingBy = (left: number) => Math.floor((left + measures.room + CELL_INSET) / courtWidth);
  const courtsToTheRight = Math.max(0, courts.length - Math.max(courtsEnded, endingBy(0)));
  const courtsToTheLeft = Math.max(0, courts.length - courtsToTheRight - endingBy(0));

  const followScroll = (left: number) =>
    startTransition(() => {
      setFirstInView(Math.floor(left / courtWidth));
      setCourtsEnded(endingBy(left));
    });

  const frame = (
    <PinnedFrame
      label={text.t('grid.label')}
      headerHeight={measures.headerHeight}
      sideWidth={measures.timesWidth}
      bodyWidth={courts.length * courtWidth}
      top={target === null ? null : Math.max(0, topOf(target) - LEAD_IN)}
      anchor={`${day.date} ${openAt}`}
      onScrollAcross={followScroll}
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
                  minSlots={minSlots}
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
  return (
    <View style={styles.grid}>
      {frame}
      <View style={[styles.rule, { top: measures.headerHeight - 1 }]} />
      <MoreCourts side="left" count={courtsToTheLeft} height={measures.headerHeight} />
      <MoreCourts side="right" count={courtsToTheRight} height={measures.headerHeight} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1 },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 4,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  skeleton: { flex: 1, flexDirection: 'row' },
  bar: { flex: 1, margin: CELL_INSET, borderRadius: CELL_RADIUS, backgroundColor: colors.card },
}));
