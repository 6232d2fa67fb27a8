import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Frame } from '@/components/ui/Frame';
import { Column } from '@/components/ui/Layout';
import { LoadFailure } from '@/components/ui/QueryView';
import { signOut, useAdmissionFailure } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { useAccent } from '@/lib/theme';

/** Shown until the app knows who is signed in and in which club. */
export function StartingScreen() {
  const { t } = useText();
  const { accent } = useAccent();
  const { error, retry } = useAdmissionFailure();
  return (
    <Frame>
      <Column style={styles.centred}>
        {error ? (
          <>
            <LoadFailure problem={error.problem} onRetry={retry} />
            <Button variant="plain" label={t('account.signOut')} onPress={signOut} />
          </>
        ) : (
          <ActivityIndicator size="large" color={accent} aria-label={t('common.loading')} />
        )}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
