import { Chip, ChipRows } from './Chip';
import { Field, type FieldProps } from './Field';
import { Strip } from './Strip';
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
  const Chips = scroll ? Strip : ChipRows;
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} problem={problem}>
      <Chips role="radiogroup" aria-label={label}>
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
      </Chips>
    </Field>
  );
}
