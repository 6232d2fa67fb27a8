import { use, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { ScrollPadding } from './scrollPadding';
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
        <Sheet visible scroll={false} title={field.label} onClose={close}>
          <TimeGrid
            label={field.label}
            times={timesOfDay(stepMinutes, endOfDay)}
            value={value}
            onChoose={(time) => {
              onChange(time);
              close();
            }}
          />
        </Sheet>
      )}
    />
  );
}

interface GridProps extends Pick<Props, 'label' | 'value'> {
  times: string[];
  onChoose: (time: string) => void;
}

/** Opens with the chosen time in view, and a few earlier rows above it. */
function TimeGrid({ label, times, value, onChoose }: GridProps) {
  const scroller = useRef<ScrollView>(null);
  const padding = use(ScrollPadding);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: Math.max(0, layout.y - 4 * layout.height), animated: false });
  return (
    <ScrollView ref={scroller} contentContainerStyle={padding}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {times.map((time) => (
          <View key={time} style={styles.cell} onLayout={time === value ? reveal : undefined}>
            <Chip role="radio" label={time} selected={time === value} onPress={() => onChoose(time)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minWidth: '25%', paddingHorizontal: 2 },
});
