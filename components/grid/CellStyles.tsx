import { colors, fonts, radius, space, useTones } from '@/lib/theme';

import { CELL_LOOKS } from './cellFace';
import { IDLE_GROUND, TONES, useCellFills } from './cellLooks';
import { CELL_INSET } from './gridMeasures';

const SHAPES = `
.cell {
  width: calc(100% - ${2 * CELL_INSET}px);
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  margin: ${CELL_INSET}px;
  padding: 0 5px;
  border: 1px solid transparent;
  border-radius: ${radius.row}px;
  font: 13px/18px ${fonts.regular};
  text-align: start;
  white-space: nowrap;
}
.cell:not(.free) { overflow: clip }
.cell.free, .cell.idle { align-items: center; justify-content: center }
.cell.idle span { padding: 0 ${space.xs}px; background-color: ${IDLE_GROUND} }
.cell.blocked {
  background-image: repeating-linear-gradient(135deg, ${colors.raised} 0 2px, transparent 2px 7px);
}
button.cell:focus-visible { outline: 2px solid ${colors.text} }
.cell .label { flex: 1; align-self: stretch; padding-top: ${space.xs}px }
.cell .title { display: block; font-family: ${fonts.strong}; overflow: hidden; text-overflow: ellipsis }
.cell .detail {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  font-size: 12px;
  line-height: 15px;
  white-space: normal;
  overflow: hidden;
  overflow-wrap: anywhere;
}`;

/** The style sheet of the browser's cells. */
export function CellStyles() {
  const tones = useTones();
  const fills = useCellFills();
  const paints = CELL_LOOKS.map((look) => {
    const { backgroundColor = 'transparent', borderColor = 'transparent' } = fills[look];
    const color = tones[TONES[look]];
    return `.cell.${look} { background-color: ${backgroundColor}; border-color: ${borderColor}; color: ${color} }`;
  });
  return <style>{[SHAPES, ...paints].join('\n')}</style>;
}
