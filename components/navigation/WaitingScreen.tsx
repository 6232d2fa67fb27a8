import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Frame } from '@/components/ui/Frame';
import { Column } from '@/components/ui/Layout';
import { LoadFailure } from '@/components/ui/QueryView';
import { useText } from '@/lib/i18n';
import { useAccent } from '@/lib/theme';
import type { Problem } from '@/types/errors';

interface Props {
  problem: Problem | undefined;
  onRetry: () => unknown;
  /** Another way out, shown with the problem. */
  children?: ReactNode;
}

/** Stands in for a whole screen that cannot be shown yet. */
export function WaitingScreen({ problem, onRetry, children }: Props) {
  const { t } = useText();
  const { accentText } = useAccent();
  return (
    <Frame>
      <Column style={styles.centred}>
        {problem ? (
          <>
            <LoadFailure problem={problem} onRetry={onRetry} />
            {children}
          </>
        ) : (
          <ActivityIndicator size="large" color={accentText} aria-label={t('common.loading')} />
        )}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
