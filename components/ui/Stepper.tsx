import { StyleSheet, View } from 'react-native';

import { useText } from '@/lib/i18n';

import { Field, type FieldProps, inputSurface } from './Field';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { Text } from './Text';

interface Props extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  hint,
  problem,
}: Props) {
  const { t } = useText();
  return (
    <Field problem={problem}>
      <Row>
        <Fill>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Fill>
        <View style={styles.control}>
          <IconButton
            icon="remove"
            tone="accent"
            label={t('common.decrease', { label })}
            disabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Text variant="strong" tabular center accessibilityLiveRegion="polite" style={styles.value}>
            {format(value)}
          </Text>
          <IconButton
            icon="add"
            tone="accent"
            label={t('common.increase', { label })}
            disabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { ...inputSurface, minHeight: 0 },
  value: { minWidth: 40 },
});
