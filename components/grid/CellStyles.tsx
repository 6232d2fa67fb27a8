import { type Colors, fonts, space, useColors, useTones } from '@/lib/theme';

import { CELL_LOOKS } from './cellFace';
import { TONES, useCellFills } from './cellLooks';
import { CELL_INSET, CELL_RADIUS } from './gridMeasures';

const shapesIn = (colors: Colors) => `
.cell {
  width: calc(100% - ${2 * CELL_INSET}px);
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  margin: ${CELL_INSET}px;
  padding: 0 ${space.xs}px;
  border: 1px solid transparent;
  border-radius: ${CELL_RADIUS}px;
  font: 12px/15px ${fonts.regular};
  text-align: start;
}
.cell:not(.free, .peak) { overflow: clip }
.cell.free, .cell.peak { align-items: center; justify-content: center; font-size: 16px }
.cell.idle { align-items: center; justify-content: center; padding: 0; font-size: 11px; text-align: center }
.cell.blocked {
  background-image: repeating-linear-gradient(135deg, ${colors.raised} 0 1px, transparent 1px 7px);
}
button.cell:focus-visible { outline: 2px solid ${colors.text} }
.cell .label { flex: 1; align-self: stretch; padding-top: ${space.xs}px }
.cell .title { font-family: ${fonts.strong} }
.cell .title, .cell .detail {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
  text-overflow: ellipsis;
}
.cell .title.line { display: block; white-space: nowrap }`;

/** The style sheet of the browser's cells. */
export function CellStyles() {
  const colors = useColors();
  const tones = useTones();
  const fills = useCellFills();
  const paints = CELL_LOOKS.map((look) => {
    const { backgroundColor = 'transparent', borderColor = 'transparent' } = fills[look];
    const color = tones[TONES[look]];
    return `.cell.${look} { background-color: ${backgroundColor}; border-color: ${borderColor}; color: ${color} }`;
  });
  return <style>{[shapesIn(colors), ...paints].join('\n')}</style>;
}
