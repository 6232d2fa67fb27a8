import { Chip, ChipRows } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './types';

interface Props<Value> extends FieldProps {
  options: Option<Value>[];
  /** Given back in the order of the options. */
  value: Value[];
  onChange: (value: Value[]) => void;
}

/** Chips of which any number may be chosen. */
export function ChipChecks<const Value>({ options, value: chosen, onChange, ...field }: Props<Value>) {
  const toggle = (tapped: Value) =>
    onChange(
      options.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === tapped)),
    );
  return (
    <Field {...field}>
      <ChipRows role="group" aria-label={field.label}>
        {options.map(({ value, label, typed }) => (
          <Chip
            key={String(value)}
            label={label}
            typed={typed}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRows>
    </Field>
  );
}
