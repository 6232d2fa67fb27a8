import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { cardSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { space, themedStyles } from '@/lib/theme';
import { declineOffer, type Offer } from '@/store/usePushStatus';

/** A reason to be reachable, with the ways to it as children. Once put away, it stays away on this device. */
export function OfferCard({
  offer,
  reason,
  children,
}: {
  offer: Offer;
  reason: string;
  children: ReactNode;
}) {
  const { t } = useText();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Row>
        <Icon name="notifications-outline" tone="accent" />
        <Fill>
          <Text variant="small" tone="secondary">
            {reason}
          </Text>
        </Fill>
        <View style={styles.corner}>
          <IconButton
            icon="close"
            tone="muted"
            label={t('notifications.offer.notNow')}
            onPress={() => declineOffer(offer)}
          />
        </View>
      </Row>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.md, gap: space.sm },
  corner: { margin: -space.sm },
}));
