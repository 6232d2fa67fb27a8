import type { Block } from '@/types/blocks';
import type { Booking, TimeRange } from '@/types/bookings';
import type { Club } from '@/types/clubs';
import type { Availability, CourtOnDay, Slot } from '@/types/courts';

import { touchesPeak } from './courtHours';
import { byStart, hasPassed, minutesOf, overlaps, uncoveredParts } from './ranges';
import { liesWithin } from './slots';

/** A stretch of a column, in minutes from the top of the grid. */
interface Extent {
  offset: number;
  minutes: number;
}

export type GridRow = Slot & Extent & { isOpen: boolean; isPeak: boolean };

/** What a column shows for a stretch of time. `slot` and `peak` are free; `spare` is neither free nor taken. */
export type GridPiece = TimeRange &
  Extent &
  (
    | { kind: 'booking'; booking: Booking }
    | { kind: 'block'; block: Block }
    | { kind: 'slot' | 'peak' | 'spare' }
  );

/** The rows from top to bottom. The closed hours between them take no room. */
export function rowsOf(slots: Slot[], closedSlots: Slot[], club: Pick<Club, 'peak' | 'timeZone'>): GridRow[] {
  let offset = 0;
  return [...slots, ...closedSlots].sort(byStart).map((slot) => {
    const row = {
      ...slot,
      offset,
      minutes: minutesOf(slot),
      isOpen: slots.includes(slot),
      isPeak: touchesPeak(club, slot),
    };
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

/** Of blocks that lie over each other, a closure shows before an event, and an event before the rest. */
const layerOf = ({ weather, eventId }: Block) => (weather ? 0 : eventId ? 1 : 2);

/** Pieces in groups that follow on each other, and are all free or all spare. */
function stretchesOf(pieces: GridPiece[]) {
  const stretches: GridPiece[][] = [];
  for (const piece of pieces) {
    const last = stretches.at(-1)?.at(-1);
    if (last?.end === piece.start && (last.kind === 'spare') === (piece.kind === 'spare'))
      stretches.at(-1)?.push(piece);
    else stretches.push([piece]);
  }
  return stretches;
}

/**
 * A court's pieces in order. They fill the rows exactly, and a booking is one piece.
 * A free stretch that is too short for the shortest booking is spare.
 */
export function piecesOf(
  court: Pick<CourtOnDay, 'open'>,
  rows: GridRow[],
  { bookings, blocks, minSlots }: { bookings: Booking[]; blocks: Block[]; minSlots: number },
) {
  const taken = [...bookings, ...blocks];
  const place = ({ start, end }: TimeRange) => {
    const offset = offsetOf(rows, start);
    return { start, end, offset, minutes: offsetOf(rows, end) - offset };
  };

  const untaken = rows.flatMap((row): GridPiece[] => {
    const { start, end, offset, minutes } = row;
    if (taken.some((other) => overlaps(other, row))) {
      return uncoveredParts({ start, end }, taken).map((part) => ({ ...place(part), kind: 'spare' }));
    }
    const isFree = row.isOpen && liesWithin(row, court.open);
    return [{ start, end, offset, minutes, kind: !isFree ? 'spare' : row.isPeak ? 'peak' : 'slot' }];
  });
  const pieces = stretchesOf(untaken).flatMap((stretch): GridPiece[] => {
    const [first, last] = [stretch[0], stretch.at(-1)];
    if (!first || !last || (first.kind !== 'spare' && stretch.length >= minSlots)) return stretch;
    return [{ ...place({ start: first.start, end: last.end }), kind: 'spare' }];
  });

  for (const booking of bookings) pieces.push({ ...place(booking), kind: 'booking', booking });
  const layers = [...blocks].sort(
    (one, other) => layerOf(one) - layerOf(other) || minutesOf(one) - minutesOf(other),
  );
  layers.forEach((block, depth) => {
    for (const part of uncoveredParts(block, layers.slice(0, depth)))
      pieces.push({ ...place(part), kind: 'block', block });
  });
  return pieces.filter(({ minutes }) => minutes > 0).sort((one, other) => one.offset - other.offset);
}

/** A day as it is drawn: without the courts that are out of season, and without a booking that is being moved. */
export function drawnDay(day: Availability, movingId?: string): Availability {
  const bookings = day.bookings.filter(({ id }) => id !== movingId);
  const isInUse = ({ id, open }: CourtOnDay) =>
    open.length > 0 ||
    bookings.some(({ courtId }) => courtId === id) ||
    day.blocks.some(({ courtId, eventId }) => courtId === id && eventId);
  return { ...day, bookings, courts: day.courts.every(isInUse) ? day.courts : day.courts.filter(isInUse) };
}
