import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { WelcomeChoices } from '@/components/clubs/WelcomeChoices';
import { ClubLogo } from '@/components/ui/ClubLogo';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { startOver } from '@/components/ui/navigation';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWelcome } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';

/** Where the link in a roster's mail leads. */
export default function WelcomeScreen() {
  const { t } = useText();
  const { token } = useLocalSearchParams<{ token: string }>();
  const welcome = useWelcome(token);
  const hasEnded = welcome.error?.problem.code === 'not_found';

  return (
    <Screen title={t('account.welcome.title')}>
      <Column style={styles.page}>
        {hasEnded ? (
          <EmptyState
            icon="mail-open-outline"
            title={t('account.welcome.gone')}
            message={t('account.welcome.goneHint')}
            action={{ label: t('account.welcome.toApp'), onPress: () => startOver('/') }}
          />
        ) : (
          <QueryView query={welcome}>
            {(offer) => (
              <>
                <View style={styles.logo}>
                  <ClubLogo club={{ name: offer.clubName, logoUrl: offer.logoUrl }} size={88} />
                </View>
                <Text tone="secondary" center>
                  {t('account.welcome.waits')}
                </Text>
                <Text variant="display" typed tone="accent" center role="heading" style={styles.name}>
                  {offer.clubName}
                </Text>
                <WelcomeChoices token={token} welcome={offer} />
              </>
            )}
          </QueryView>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  logo: { alignSelf: 'center' },
  name: { marginBottom: space.lg },
});
