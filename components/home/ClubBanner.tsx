import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ClubLogo } from '@/components/ui/ClubLogo';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { radius, space, tint, useAccent } from '@/lib/theme';

import { useGreeting } from './Hello';

/** The head of Home: whose club this is. A tap leads to the member's other clubs. */
export function ClubBanner() {
  const { t } = useText();
  const club = useClub();
  const { accent, partner } = useAccent();
  return (
    <Touchable
      aria-label={`${club.name}: ${t('profile.switchClub')}`}
      onPress={() => router.push('/clubs')}
      style={styles.banner}
    >
      <Gradient diagonal from={tint(accent)} to={tint(partner)} style={styles.ground} />
      <ClubLogo club={club} size={56} />
      <Fill>
        <Text variant="smallStrong" tone="accent" numberOfLines={1}>
          {useGreeting()}
        </Text>
        <Text variant="heading" typed numberOfLines={3}>
          {club.name}
        </Text>
      </Fill>
      <Icon name="chevron-down" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  ground: { position: 'absolute', inset: 0, borderRadius: radius.card },
});
