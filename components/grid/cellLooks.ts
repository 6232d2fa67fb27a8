import { edge, tint, type Tone, useAccent, useColors } from '@/lib/theme';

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
  free: 'muted',
  peak: 'accent',
  event: 'text',
  idle: 'muted',
  over: 'muted',
  booked: 'text',
  mine: 'onAccent',
  session: 'onAccent',
  full: 'partner',
  blocked: 'secondary',
};

export function useCellFills(): Record<CellLook, { backgroundColor?: string; borderColor?: string }> {
  const colors = useColors();
  const { accent, accentText, partner } = useAccent();
  return {
    free: { borderColor: colors.border },
    peak: { borderColor: tint(accentText) },
    idle: { backgroundColor: tint(colors.border) },
    event: { backgroundColor: tint(accent), borderColor: edge(accentText) },
    over: { backgroundColor: edge(colors.border) },
    booked: { backgroundColor: colors.border, borderColor: tint(colors.inputEdge) },
    mine: { backgroundColor: accent },
    session: { backgroundColor: partner },
    full: { backgroundColor: tint(partner) },
    blocked: { backgroundColor: colors.page, borderColor: colors.border },
  };
}

const LINE_HEIGHT = 15;
const LINES_MAX = 3;

/** A long block repeats its label this often, so that one is in view wherever the grid is scrolled to. */
const LABEL_EVERY = 260;

export function cellLayout({ look, icon, detail, height, elapsed }: CellProps) {
  const room = height - elapsed;
  const lines = Math.max(2, Math.floor((room - 2 * CELL_INSET - 6) / LINE_HEIGHT));
  const titleLines = icon ? 1 : Math.min(LINES_MAX, detail ? lines - 1 : lines);
  return {
    box: { height: Math.max(0, height - 2 * CELL_INSET), paddingTop: elapsed },
    hasLabel: look !== 'free' && look !== 'peak' && look !== 'idle',
    labelCount: Math.ceil(room / LABEL_EVERY),
    titleLines,
    detailLines: Math.min(LINES_MAX, Math.max(1, lines - titleLines)),
  };
}
