import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { space, TOUCH_TARGET } from '@/lib/theme';

import { Hello } from './Hello';

export function Greeting() {
  const { t } = useText();
  const club = useClub();
  return (
    <View>
      <Hello />
      <Touchable
        aria-label={`${club.name}: ${t('profile.switchClub')}`}
        onPress={() => router.push('/clubs')}
        style={styles.club}
      >
        <Text variant="strong" tone="secondary" numberOfLines={1}>
          {club.name}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  club: {
    minHeight: TOUCH_TARGET,
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
