import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius } from '@/lib/theme';

import { qrShape } from './qrShape';

const SIZE = 220;

/** Dark on light whatever the theme, as scanners need. */
export function QrCode({ content, label }: { content: string; label: string }) {
  const { viewBox, path } = qrShape(content);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={SIZE} height={SIZE} viewBox={viewBox}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: 'white', borderRadius: radius.card },
});
