import { router } from 'expo-router';
import { View } from 'react-native';

import { Place } from '@/components/rating/Place';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { cardSurface } from '@/components/ui/surfaces';
import { Text, useRoomForText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { space, useAccent, themedStyles } from '@/lib/theme';
import type { LadderEntry } from '@/types/ranking';

import { spokenRank } from './LadderRow';

/** Below this width, in points of unscaled text, the rotation's button keeps only its icon. */
const ROOM_FOR_THREE = 380;

const startRotation = () => router.push('/rotation/new');

/** The member's own place and the tab's main actions, pinned under the ladder so that they cover no row. */
export function LadderFooter({ own, onFindMe }: { own?: LadderEntry; onFindMe: () => void }) {
  const styles = useStyles();
  const { t } = useText();
  const room = useRoomForText();
  const { accentText } = useAccent();
  return (
    <Row wrap style={styles.bar}>
      {own && (
        <Touchable
          aria-label={`${t('matches.ladder.findMe')}, ${spokenRank(t, own.rank)}, ${t('matches.ladder.rating', { rating: own.rating })}`}
          onPress={onFindMe}
          style={[styles.own, { borderColor: accentText }]}
        >
          <Place rank={own.rank} />
          <Fill>
            <Text variant="tiny" tone="muted">
              {t('common.you')}
            </Text>
            <Text variant="cardTitle" tabular>
              {own.rating}
            </Text>
          </Fill>
        </Touchable>
      )}
      {room < ROOM_FOR_THREE ? (
        <View style={styles.icon}>
          <IconButton icon="sync" label={t('matches.rotation.start')} onPress={startRotation} />
        </View>
      ) : (
        <Button
          compact
          variant="outline"
          label={t('matches.rotation.title')}
          accessibilityLabel={t('matches.rotation.start')}
          icon="sync"
          onPress={startRotation}
          style={styles.action}
        />
      )}
      <Button
        compact
        label={t('matches.record.title')}
        onPress={() => router.push('/match/new')}
        style={styles.action}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: 'stretch' },
  own: {
    ...cardSurface(colors),
    flexGrow: 1,
    flexBasis: 88,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  icon: { ...cardSurface(colors), borderColor: colors.inputEdge, justifyContent: 'center' },
  action: { flexGrow: 1, minHeight: 48 },
}));
