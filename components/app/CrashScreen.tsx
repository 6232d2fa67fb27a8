import { type ErrorBoundaryProps, router } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { reportError } from '@/lib/device/crashReporter';
import { useText } from '@/lib/i18n';
import { COLUMN_WIDTH, space, themedStyles } from '@/lib/theme';

/** A layout's `ErrorBoundary`. It uses no provider, since the error may have come from one. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  const { t } = useText();

  useEffect(() => reportError(error), [error]);

  function goHome() {
    void retry();
    router.replace('/');
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.column}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('device.crash.title')}
        message={t('device.crash.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
      <Button variant="outline" label={t('common.notFound.action')} onPress={goHome} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space.md,
    padding: space.lg,
  },
}));
