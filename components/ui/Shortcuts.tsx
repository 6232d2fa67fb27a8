import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { space, themedStyles } from '@/lib/theme';

import { CountBubble } from './CountBubble';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { cardSurface } from './surfaces';
import { Text, useTextScale } from './Text';
import { Touchable } from './Touchable';

/** Room for the longest word of a label. */
const TILE_WIDTH = 88;

interface Shortcut {
  icon: IconName;
  label: string;
  href: Href;
  /** How many things wait there. */
  count?: number;
}

export function Shortcuts({ links }: { links: Shortcut[] }) {
  const styles = useStyles();
  // With large text, fewer tiles share a line, so that no word is broken.
  const flexBasis = TILE_WIDTH * useTextScale();
  return (
    <Row wrap style={styles.row}>
      {links.map(({ icon, label, href, count }) => (
        <Touchable
          key={label}
          aria-label={count ? `${label} (${count})` : label}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} size={24} tone="accent" />
          <Text variant="smallStrong" center>
            {label}
          </Text>
          <View style={styles.count}>
            <CountBubble count={count} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'stretch' },
  tile: {
    ...cardSurface(colors),
    flexGrow: 1,
    // In a browser, which reports no text scale, this keeps the longest word whole.
    minWidth: 'auto',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
  count: { position: 'absolute', top: space.sm, right: space.sm },
}));
