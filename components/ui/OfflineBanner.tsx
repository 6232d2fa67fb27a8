import { View } from 'react-native';

import { useClubTime } from '@/lib/hooks/useClubTime';
import { useLastUpdated } from '@/lib/hooks/useLastUpdated';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { edge, space, themedStyles, tint } from '@/lib/theme';
import { useSession } from '@/store/useSession';
import { Icon } from './Icon';
import { Text } from './Text';

function Banner() {
  const styles = useStyles();
  const { t } = useText();
  const { time, date, dayOf, today } = useClubTime();
  const updatedAt = useLastUpdated();

  let message = t('device.offline.nothingSaved');
  if (updatedAt !== null) {
    const values = { time: time(updatedAt), date: date(updatedAt) };
    message = t(dayOf(updatedAt) === today ? 'device.offline.today' : 'device.offline.earlier', values);
  }

  return (
    <View role="alert" accessibilityLiveRegion="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="danger" />
      <Text variant="smallStrong" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function OfflineBanner() {
  const isOnline = useOnline();
  const isSignedIn = useSession(({ token }) => token !== null);
  return isSignedIn && !isOnline ? <Banner /> : null;
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: tint(colors.danger),
    borderBottomWidth: 1,
    borderBottomColor: edge(colors.danger),
  },
  message: { flexShrink: 1 },
}));
