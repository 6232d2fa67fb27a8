import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { JoinChoices } from '@/components/inviteLinks/JoinChoices';
import { ClubLogo } from '@/components/ui/ClubLogo';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { startOver } from '@/components/ui/navigation';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLinkPreview } from '@/lib/hooks/useInviteLinks';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';

export default function JoinScreen() {
  const { t } = useText();
  const { token } = useLocalSearchParams<{ token: string }>();
  const preview = useLinkPreview(token);
  const code = preview.error?.problem.code;

  return (
    <Screen title={t('social.join.title')}>
      <Column style={styles.centred}>
        {code === 'not_found' || code === 'invalid_input' ? (
          <EmptyState
            icon="unlink-outline"
            title={t('social.join.invalidTitle')}
            message={t('social.join.invalidMessage')}
            action={{ label: t('social.join.toApp'), onPress: () => startOver('/') }}
          />
        ) : (
          <QueryView query={preview}>
            {(link) => (
              <>
                <Column style={styles.logo}>
                  <ClubLogo club={{ name: link.clubName, logoUrl: link.logoUrl }} size={96} />
                </Column>
                <Text variant="overline" tone="partner" center>
                  {t('social.join.invitedTo')}
                </Text>
                <Text variant="display" typed tone="accent" center role="heading" style={styles.name}>
                  {link.clubName}
                </Text>
                <JoinChoices token={token} link={link} />
              </>
            )}
          </QueryView>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  logo: { alignItems: 'center' },
  name: { marginBottom: space.md },
});
