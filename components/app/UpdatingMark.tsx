import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useShowsSavedData } from '@/lib/hooks/useLastUpdated';
import { useText } from '@/lib/i18n';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/lib/theme';

/** Marks what an earlier visit saved, until the server has answered. Always drawn, so that a saved screen can show it. */
export function UpdatingMark() {
  const { t } = useText();
  const styles = useStyles();
  const isShown = useShowsSavedData();
  // Under the header, whose title it would cover.
  const top = useSafeAreaInsets().top + TOUCH_TARGET;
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
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
}));
