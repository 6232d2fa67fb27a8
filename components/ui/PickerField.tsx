import type { ReactNode } from 'react';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useText } from '@/lib/i18n';
import { space, themedStyles } from '@/lib/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { inputSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  shown: string | undefined;
  icon: IconName;
  renderSheet: (close: () => void) => ReactNode;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerField({ shown, icon, renderSheet, ...field }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const [open, setOpen] = useState(false);
  const value = shown ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.box, field.problem && styles.invalid]}
      >
        <Text tone={shown ? 'text' : 'muted'}>{value}</Text>
        <Icon name={icon} size={18} tone="muted" />
      </Touchable>
      {open && renderSheet(() => setOpen(false))}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    ...inputSurface(colors),
    justifyContent: 'space-between',
    gap: space.xs,
    paddingLeft: 14,
    paddingRight: space.md,
  },
  invalid: { borderColor: colors.dangerText },
}));
