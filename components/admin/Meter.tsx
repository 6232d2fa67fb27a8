import { View } from 'react-native';

import { radius, themedStyles, useAccent } from '@/lib/theme';

/** A bar filled to a share from 0 to 1. The figure that it stands for is written beside it. */
export function Meter({ share }: { share: number }) {
  const styles = useStyles();
  const { accentText } = useAccent();
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flex: share, backgroundColor: accentText }} />
      <View style={{ flex: 1 - share }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
