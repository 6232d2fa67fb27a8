import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { currentText } from '@/lib/i18n';
import { radius, space, themedStyles } from '@/lib/theme';
import type { Problem } from '@/types/errors';

import { Icon } from './Icon';
import { Row } from './Layout';
import { toneIcon } from './Notice';
import { Text } from './Text';
import type { TintTone } from './useTinted';

const SHOWN_MS = 4000;

const useToasts = create<{ shown: { message: string; tone: TintTone } | null; hosts: string[] }>(() => ({
  shown: null,
  hosts: [],
}));

export function toast(message: string, tone: TintTone = 'success') {
  useToasts.setState({ shown: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastProblem = (problem: Problem) => toast(currentText().explain(problem), 'danger');

/** A modal covers the whole app, so each one has a host too, and the newest host shows the toast. */
export function ToastHost() {
  const styles = useStyles();
  const id = useId();
  const { top } = useSafeAreaInsets();
  const shown = useToasts((toasts) => (toasts.hosts.at(-1) === id ? toasts.shown : null));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToasts.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.host, { top: top + space.xs }]}>
      {shown && (
        <Row style={styles.toast}>
          <Icon name={toneIcon(shown.tone)} tone={shown.tone} />
          <Text variant="smallStrong">{shown.message}</Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
