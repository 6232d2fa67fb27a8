import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { cardSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { space, useAccent } from '@/lib/theme';
import type { LadderEntry } from '@/types/ranking';

import { LadderRank } from './LadderRank';
import { spokenRank } from './LadderRow';

/** The member's own place and the tab's main action, pinned under the ladder so that they cover no row. */
export function LadderFooter({ own, onFindMe }: { own?: LadderEntry; onFindMe: () => void }) {
  const { t } = useText();
  const { accent } = useAccent();
  return (
    <Row wrap style={styles.bar}>
      {own && (
        <Touchable
          aria-label={`${t('matches.ladder.findMe')}, ${spokenRank(t, own.rank)}, ${t('matches.ladder.rating', own)}`}
          onPress={onFindMe}
          style={[styles.own, { borderColor: accent }]}
        >
          <LadderRank rank={own.rank} />
          <Fill>
            <Text variant="tiny" tone="muted">
              {t('common.you')}
            </Text>
            <Text variant="cardTitle" tabular>
              {own.rating}
            </Text>
          </Fill>
          <Icon name="locate" size={18} tone="accent" />
        </Touchable>
      )}
      <Button
        compact
        icon="add"
        label={t('matches.record.title')}
        onPress={() => router.push('/match/new')}
        style={styles.record}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  own: {
    ...cardSurface,
    flexGrow: 1,
    flexBasis: 120,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  record: { flexGrow: 1, minHeight: 48 },
});
