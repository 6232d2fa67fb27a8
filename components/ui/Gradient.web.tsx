import { View } from 'react-native';

import type { GradientProps } from './gradientProps';

/** Plain CSS. Expo's gradient measures itself and renders again, on every screen that opens. */
export function Gradient({ from, to, diagonal, style }: GradientProps) {
  const backgroundImage = `linear-gradient(to bottom${diagonal ? ' right' : ''}, ${from}, ${to})`;
  return <View style={[style, { backgroundImage }]} />;
}
