import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { prefetchBooking } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { type GridPiece, type GridRow, piecesOf } from '@/lib/rules/gridLayout';
import type { Block } from '@/types/blocks';
import type { Booking } from '@/types/bookings';
import type { Court } from '@/types/courts';

import { cellFace, type Viewpoint } from './cellFace';
import { GridCell } from './GridCell';

interface Props {
  court: Court;
  rows: GridRow[];
  bookings: Booking[];
  blocks: Block[];
  viewpoint: Viewpoint;
  left: number;
  width: number;
  minuteHeight: number;
  onPick: (court: Court, piece: GridPiece) => void;
}

function Column({ court, rows, bookings, blocks, viewpoint, left, width, minuteHeight, onPick }: Props) {
  const { timeRange } = useClubTime();
  const pieces = useMemo(() => piecesOf(court, rows, bookings, blocks), [court, rows, bookings, blocks]);
  const pieceAt = (offset: number) => pieces.find((piece) => piece.offset === offset);

  const pick = useStableCallback((offset: number) => {
    const piece = pieceAt(offset);
    if (piece) onPick(court, piece);
  });
  const prepare = useStableCallback((offset: number) => {
    const piece = pieceAt(offset);
    if (piece?.kind === 'booking') prefetchBooking(piece.booking.id);
  });

  function timeOf({ start, end }: GridPiece) {
    const isRepeated = rows.some((row) => row.repeated && row.start === start);
    const range = timeRange(start, end);
    return isRepeated ? `${range} (${viewpoint.text.t('booking.grid.afterClockChange')})` : range;
  }

  return (
    <View style={[styles.column, { left, width }]}>
      {pieces.map((piece) => {
        const face = cellFace(piece, viewpoint);
        return (
          <GridCell
            key={piece.offset}
            {...face}
            spoken={`${court.name}, ${timeOf(piece)}, ${face.spoken}`}
            offset={piece.offset}
            width={width}
            height={piece.minutes * minuteHeight}
            onPress={pick}
            onPressIn={prepare}
          />
        );
      })}
    </View>
  );
}

/** The two lists are cut afresh from the day on every change, so they are compared by their entries. */
const isUnchanged = (before: Props, after: Props) =>
  shallow(before.bookings, after.bookings) &&
  shallow(before.blocks, after.blocks) &&
  shallow({ ...before, bookings: after.bookings, blocks: after.blocks }, after);

export const CourtColumn = memo(Column, isUnchanged);

const styles = StyleSheet.create({ column: { position: 'absolute', top: 0 } });
