import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { prefetchBooking } from '@/lib/hooks/useBookings';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { elapsedOf, type GridPiece, type GridRow, piecesOf } from '@/lib/rules/gridLayout';
import type { Block } from '@/types/blocks';
import type { Booking } from '@/types/bookings';
import type { Court, CourtOnDay } from '@/types/courts';

import type { CellFace } from './cellFace';
import { GridCell } from './GridCell';

interface Props {
  court: CourtOnDay;
  rows: GridRow[];
  bookings: Booking[];
  blocks: Block[];
  minSlots: number;
  faceOf: (courtName: string, piece: GridPiece) => CellFace;
  /** The minutes of the rows that are over. */
  passedOffset: number;
  left: number;
  width: number;
  minuteHeight: number;
  onPick: (court: Court, piece: GridPiece) => void;
}

function Column(props: Props) {
  const { court, rows, bookings, blocks, minSlots, faceOf, passedOffset, left, width, minuteHeight, onPick } =
    props;
  const pieces = useMemo(
    () => piecesOf(court, rows, { bookings, blocks, minSlots }),
    [court, rows, bookings, blocks, minSlots],
  );
  const pieceAt = (offset: number) => pieces.find((piece) => piece.offset === offset);

  const pick = useStableCallback((offset: number) => {
    const piece = pieceAt(offset);
    if (piece) onPick(court, piece);
  });
  const prepare = useStableCallback((offset: number) => {
    const piece = pieceAt(offset);
    if (piece?.kind === 'booking') prefetchBooking(piece.booking.id);
  });

  return (
    <View style={[styles.column, { left, width }]}>
      {pieces.map((piece) => (
        <GridCell
          key={piece.offset}
          {...faceOf(court.name, piece)}
          offset={piece.offset}
          width={width}
          height={piece.minutes * minuteHeight}
          elapsed={elapsedOf(piece, passedOffset) * minuteHeight}
          onPress={pick}
          onPressIn={prepare}
        />
      ))}
    </View>
  );
}

/** The two lists are cut afresh from the day on every change, so they are compared by their entries. */
const isUnchanged = (before: Props, after: Props) =>
  shallow(before.bookings, after.bookings) &&
  shallow(before.blocks, after.blocks) &&
  shallow({ ...before, bookings: after.bookings, blocks: after.blocks }, after);

const MemoColumn = memo(Column, isUnchanged);

/** A court out of view takes on a new day after those in view are drawn. */
export function CourtColumn({ inView, ...latest }: Props & { inView: boolean }) {
  const deferred = useDeferredValue(latest);
  return <MemoColumn {...(inView ? latest : deferred)} />;
}

const styles = StyleSheet.create({ column: { position: 'absolute', top: 0 } });
