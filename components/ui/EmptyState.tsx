import { View } from 'react-native';

import { radius, space, themedStyles } from '@/lib/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { cardSurface } from './surfaces';
import { Text } from './Text';
import type { Action } from './types';
import { useTinted } from './useTinted';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  const tinted = useTinted('accent');
  return (
    <View style={styles.card}>
      <View style={[styles.disc, tinted]}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" center role="heading" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="secondary" center style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), alignItems: 'center', gap: space.sm, padding: space.xl },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.pill,
  },
  words: { alignSelf: 'stretch' },
  action: { marginTop: space.sm, maxWidth: '100%', paddingHorizontal: space.xl },
}));
