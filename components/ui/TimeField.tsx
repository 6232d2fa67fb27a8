import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

const MINUTES_A_DAY = 24 * 60;

const twoDigits = (part: number) => String(part).padStart(2, '0');

function timesOfDay(step: number, endOfDay: boolean) {
  return Array.from({ length: MINUTES_A_DAY / step }, (_, index) => {
    const minutes = (endOfDay ? index + 1 : index) * step;
    return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  });
}

interface Props extends FieldProps {
  /** HH:mm. */
  value: string | null | undefined;
  onChange: (time: string) => void;
  stepMinutes?: number;
  /** Offers 24:00 in place of 00:00, for the end of a range. */
  endOfDay?: boolean;
}

export function TimeField({ value, onChange, stepMinutes = 30, endOfDay = false, ...field }: Props) {
  return (
    <PickerField
      {...field}
      icon="time-outline"
      shown={value || undefined}
      renderSheet={(close) => (
        <Sheet visible title={field.label} onClose={close}>
          <View role="radiogroup" aria-label={field.label} style={styles.grid}>
            {timesOfDay(stepMinutes, endOfDay).map((time) => (
              <View key={time} style={styles.cell}>
                <Chip
                  role="radio"
                  label={time}
                  selected={time === value}
                  onPress={() => {
                    onChange(time);
                    close();
                  }}
                />
              </View>
            ))}
          </View>
        </Sheet>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', paddingHorizontal: 2 },
});
