import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { ChoiceProps } from './types';

interface Props<Value> extends FieldProps, ChoiceProps<Value> {
  hideLabel?: boolean;
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<const Value>({
  options,
  value,
  onChange,
  label,
  hideLabel,
  scroll,
  hint,
  problem,
}: Props<Value>) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !scroll && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          typed={option.typed}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} problem={problem}>
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
