import { space } from '@/lib/theme';

/** Text in the grid grows with the phone's setting up to here, and the cells grow with it. */
export const MAX_TEXT_SCALE = 1.6;

/** The margin around each cell. */
export const CELL_INSET = 2;
export const CELL_RADIUS = 8;

/** Four courts, and a part of a fifth, fit on a phone 390 wide. */
const MIN_COURT_WIDTH = 76;
const MAX_COURT_WIDTH = 560;
const SLOT_HEIGHT = { 30: 48, 60: 56 };

/** When the courts do not all fit, this much of one more shows, as the sign that there is more. */
const PEEK = 0.4;

export function gridMeasures(width: number, courtCount: number, slotMinutes: 30 | 60, fontScale: number) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const timesWidth = Math.round(46 * scale);
  const room = width - timesWidth - space.sm;
  const fitting = room / (MIN_COURT_WIDTH * scale);
  const courtsInView = courtCount <= fitting ? courtCount : Math.max(1, Math.floor(fitting - PEEK)) + PEEK;
  return {
    room,
    timesWidth,
    headerHeight: Math.round(36 * scale),
    courtWidth: Math.min(MAX_COURT_WIDTH, Math.floor(room / courtsInView)),
    courtsInView: Math.ceil(courtsInView),
    minuteHeight: (SLOT_HEIGHT[slotMinutes] * scale) / slotMinutes,
  };
}
