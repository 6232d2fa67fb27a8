import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useShowsSavedData } from '@/lib/hooks/useLastUpdated';
import { useText } from '@/lib/i18n';
import { radius, space, themedStyles } from '@/lib/theme';

/** Marks what an earlier visit saved, until the server has answered. Always drawn, so that a saved screen can show it. */
export function UpdatingMark() {
  const { t } = useText();
  const styles = useStyles();
  const isShown = useShowsSavedData();
  const top = useSafeAreaInsets().top + space.md;
  return (
    <View
      testID="updating"
      role="status"
      aria-hidden={!isShown}
      style={[styles.mark, { top, opacity: isShown ? 1 : 0 }]}
    >
      <Text variant="smallStrong" tone="secondary">
        {t('sync.updating')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
}));
