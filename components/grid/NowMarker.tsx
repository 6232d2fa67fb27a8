import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { radius, themedStyles } from '@/lib/theme';

import { MAX_TEXT_SCALE } from './gridMeasures';

const TAG_ROOM = 40;

/** Whether the tag lies over the time that is written just under a row's top. */
export const tagCovers = (top: number, rowTop: number) => top > rowTop - 4 && top < rowTop + 30;

export function NowLine({ top }: { top: number }) {
  const styles = useStyles();
  return <View style={[styles.line, { top: top - 1 }]} />;
}

/** The time, at the line's left end. */
export function NowTag({ top, time }: { top: number; time: string }) {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={[styles.room, { top: Math.max(top, TAG_ROOM / 4) - TAG_ROOM / 2 }]}>
      <View accessible role="img" aria-label={t('grid.now', { time })} style={styles.tag}>
        <Text variant="tiny" tone="onText" tabular center maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {time}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  room: { position: 'absolute', left: 4, right: 0, height: TAG_ROOM, justifyContent: 'center' },
  tag: { paddingVertical: 2, borderRadius: radius.pill, backgroundColor: colors.text },
}));
