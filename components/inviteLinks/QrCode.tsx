import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

import { radius } from '@/lib/theme';

const SIZE = 220;
/** Scanners need this many light modules around the code, and dark on light whatever the theme. */
const QUIET_ZONE = 4;

export function QrCode({ content, label }: { content: string; label: string }) {
  const modules = toQR(content);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (dark, index) =>
    dark ? `M${index % side} ${Math.floor(index / side)}h1v1h-1z` : '',
  );
  const extent = side + 2 * QUIET_ZONE;
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${extent} ${extent}`}>
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: 'white', borderRadius: radius.card },
});
