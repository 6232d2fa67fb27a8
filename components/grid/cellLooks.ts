import { colors, tint, type Tone, useAccent } from '@/lib/theme';

import type { CellFace, CellLook } from './cellFace';
import { CELL_INSET } from './gridMeasures';

// What the phone's cell and the browser's have in common.

/** Plain values only, so that a cell renders again only when it looks or reads differently. */
export interface CellProps extends CellFace {
  /** Tells the cell apart in its column, and stays the same from day to day. */
  offset: number;
  width: number;
  height: number;
  /** How much of it lies in rows that are over. Its label starts below them, where the grid opens. */
  elapsed: number;
  onPress: (offset: number) => void;
  onPressIn: (offset: number) => void;
}

export const TONES: Record<CellLook, Tone> = {
  free: 'secondary',
  idle: 'muted',
  over: 'muted',
  booked: 'secondary',
  mine: 'onAccent',
  session: 'onAccent',
  full: 'partner',
  blocked: 'secondary',
};

/** What an idle cell's fill comes to on the page. Behind its word, it keeps the line for now from striking it out. */
export const IDLE_GROUND = '#202020';

export function useCellFills(): Record<CellLook, { backgroundColor?: string; borderColor?: string }> {
  const { accent, partner } = useAccent();
  return {
    free: { borderColor: `${colors.inputEdge}99` },
    idle: { backgroundColor: `${colors.card}55` },
    over: { backgroundColor: colors.card },
    booked: { backgroundColor: colors.raised },
    mine: { backgroundColor: accent },
    session: { backgroundColor: partner },
    full: { backgroundColor: tint(partner) },
    blocked: { backgroundColor: colors.page, borderColor: colors.border },
  };
}

/** From this height, a name or a reason has room for more than one line. */
const TALL = 88;

/** A long block repeats its label this often, so that one is in view wherever the grid is scrolled to. */
const LABEL_EVERY = 260;

export function cellLayout({ height, elapsed }: CellProps) {
  const room = height - elapsed;
  return {
    box: { height: Math.max(0, height - 2 * CELL_INSET), paddingTop: elapsed },
    labelCount: Math.ceil(room / LABEL_EVERY),
    detailLines: room < TALL ? 1 : 3,
  };
}
