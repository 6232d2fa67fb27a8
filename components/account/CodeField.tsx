import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useText } from '@/lib/i18n';
import { fonts } from '@/lib/theme';
import type { Problem } from '@/types/errors';

const DIGITS = 6;

interface Props {
  value: string;
  onChange: (code: string) => void;
  problem?: Problem;
  /** Called once the last digit is in, since a number pad has no Enter key. */
  onComplete: () => void;
}

/** Takes a one-time code as it is typed, filled in by the phone, or pasted with the words around it. */
export function CodeField({ value, onChange, problem, onComplete }: Props) {
  const { t } = useText();
  const complete = useEffectEvent(onComplete);
  useEffect(() => {
    if (value.length === DIGITS) complete();
  }, [value]);

  return (
    <TextField
      label={t('account.code.label')}
      value={value}
      problem={problem}
      onChange={(typed) => onChange(typed.normalize('NFKC').replace(/\D/g, '').slice(0, DIGITS))}
      onSubmitEditing={onComplete}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.digits}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.strong, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
