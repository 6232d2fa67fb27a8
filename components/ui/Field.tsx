import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';

import { Text } from './Text';
import { useReadOut } from './useReadOut';

export interface FieldProps {
  label: string;
  hint?: string;
  problem?: Problem | null;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, problem, children }: Partial<FieldProps> & { children: ReactNode }) {
  const { explain } = useText();
  const error = problem && explain(problem);
  useReadOut(error);
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="smallStrong" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
