import { LinearGradient } from 'expo-linear-gradient';

import type { GradientProps } from './gradientProps';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function Gradient({ from, to, diagonal, style }: GradientProps) {
  return <LinearGradient {...(diagonal && DIAGONAL)} colors={[from, to]} style={style} />;
}
