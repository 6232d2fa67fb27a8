import { View } from 'react-native';

import { useText } from '@/lib/i18n';
import { themedStyles } from '@/lib/theme';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { inputSurface } from './surfaces';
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
  const styles = useStyles();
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
            repeats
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
            repeats
            label={t('common.increase', { label })}
            disabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </View>
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  control: { ...inputSurface(colors), minHeight: 0 },
  value: { minWidth: 40 },
}));
