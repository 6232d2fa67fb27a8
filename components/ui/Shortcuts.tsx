import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { space, themedStyles } from '@/lib/theme';

import { CountBubble } from './CountBubble';
import { Icon, type IconName } from './Icon';
import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Tiles, useTileWidth } from './Tile';
import { Touchable } from './Touchable';

interface Shortcut {
  icon: IconName;
  label: string;
  href: Href;
  /** How many things wait there. */
  count?: number;
}

export function Shortcuts({ links }: { links: Shortcut[] }) {
  const styles = useStyles();
  const width = useTileWidth();
  return (
    <Tiles>
      {links.map(({ icon, label, href, count }) => (
        <Touchable
          key={label}
          aria-label={count ? `${label} (${count})` : label}
          onPress={() => router.navigate(href)}
          style={[styles.tile, width]}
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
    </Tiles>
  );
}

const useStyles = themedStyles((colors) => ({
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
