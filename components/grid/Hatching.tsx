import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/lib/theme';

const STEP = 10;

export function Hatching({ width, height }: { width: number; height: number }) {
  const colors = useColors();
  const strokes = Array.from(
    { length: Math.ceil((width + height) / STEP) + 1 },
    (_, index) => `M0 ${index * STEP}l${width} ${-width}`,
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={strokes.join('')} stroke={colors.raised} strokeWidth={1} />
      </Svg>
    </View>
  );
}
