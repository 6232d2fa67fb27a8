import type { Block } from '@/types/blocks';
import type { Booking, TimeRange } from '@/types/bookings';
import type { Court, Slot } from '@/types/courts';

import { byStart, hasPassed, minutesOf, overlaps, uncoveredParts } from './ranges';

/** A stretch of a column, in minutes from the top of the grid. */
export interface Extent {
  offset: number;
  minutes: number;
}

export type GridRow = Slot & Extent & { isOpen: boolean };

/** What a column shows for a stretch of time. `spare` is time that is neither taken nor a whole open slot. */
export type GridPiece = TimeRange &
  Extent &
  ({ kind: 'booking'; booking: Booking } | { kind: 'block'; block: Block } | { kind: 'slot' | 'spare' });

/** The rows from top to bottom. The closed hours between them take no room. */
export function rowsOf(slots: Slot[], closedSlots: Slot[]): GridRow[] {
  let offset = 0;
  return [...slots, ...closedSlots].sort(byStart).map((slot) => {
    const row = { ...slot, offset, minutes: minutesOf(slot), isOpen: slots.includes(slot) };
    offset += row.minutes;
    return row;
  });
}

/** How many minutes of the rows lie before an instant. */
export function offsetOf(rows: GridRow[], instant: string) {
  const row = rows.findLast(({ start }) => start <= instant);
  return row ? row.offset + Math.min(row.minutes, minutesOf({ start: row.start, end: instant })) : 0;
}

/** The last edge between rows that `now` has reached. It moves once a slot, not with every tick of the clock. */
export const lastEdgePassed = (rows: GridRow[], now: Date) =>
  rows.flatMap(({ start, end }) => [start, end]).findLast((edge) => hasPassed(edge, now)) ?? '';

/** The minutes of a stretch that lie above a point inside it; 0 when the point is outside. */
export const elapsedOf = ({ offset, minutes }: Extent, point: number) =>
  point > offset && point < offset + minutes ? point - offset : 0;

export const lengthOf = (rows: GridRow[]) => rows.reduce((sum, row) => sum + row.minutes, 0);

/** A court's pieces in order. They fill the rows exactly, and a booking or a block is one piece. */
export function piecesOf(court: Court, rows: GridRow[], bookings: Booking[], blocks: Block[]) {
  const taken = [...bookings, ...blocks];
  const place = ({ start, end }: TimeRange) => {
    const offset = offsetOf(rows, start);
    return { start, end, offset, minutes: offsetOf(rows, end) - offset };
  };

  const pieces = rows.flatMap((row): GridPiece[] => {
    const { start, end, offset, minutes } = row;
    return taken.some((other) => overlaps(other, row))
      ? uncoveredParts({ start, end }, taken).map((part) => ({ ...place(part), kind: 'spare' }))
      : [{ start, end, offset, minutes, kind: row.isOpen && court.active ? 'slot' : 'spare' }];
  });
  for (const booking of bookings) pieces.push({ ...place(booking), kind: 'booking', booking });
  for (const block of blocks) pieces.push({ ...place(block), kind: 'block', block });
  return pieces.filter(({ minutes }) => minutes > 0).sort((one, other) => one.offset - other.offset);
}
