import { type Href, router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { cardSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Shortcuts({ links }: { links: { icon: IconName; label: string; href: Href }[] }) {
  return (
    <Row equal>
      {links.map(({ icon, label, href }) => (
        <Touchable key={label} aria-label={label} onPress={() => router.navigate(href)} style={styles.tile}>
          <Icon name={icon} size={24} tone="accent" />
          <Text variant="smallStrong" center>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
