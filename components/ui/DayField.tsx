import { useClubTime } from '@/lib/hooks/useClubTime';

import { type DayChoice, DaySheet } from './DaySheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function DayField({ label, hint, problem, ...choice }: FieldProps & DayChoice) {
  const { date } = useClubTime();
  return (
    <PickerField
      label={label}
      hint={hint}
      problem={problem}
      icon="calendar-outline"
      shown={choice.value ? date(choice.value) : undefined}
      renderSheet={(close) => <DaySheet {...choice} visible title={label} onClose={close} />}
    />
  );
}
