import { toQR } from 'toqr';

/** Scanners need this many light modules around the code. */
const QUIET_ZONE = 4;

/** A QR code as the parts of an SVG: its view box, and the path of its dark modules. */
export function qrShape(content: string) {
  const modules = toQR(content);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (dark, index) =>
    dark ? `M${index % side} ${Math.floor(index / side)}h1v1h-1z` : '',
  );
  const extent = side + 2 * QUIET_ZONE;
  return { viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${extent} ${extent}`, path: squares.join('') };
}
