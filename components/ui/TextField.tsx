import { useState } from 'react';

import { useText } from '@/lib/i18n';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends FieldProps, Omit<InputBoxProps, 'onChange' | 'onChangeText'> {
  onChange: (text: string) => void;
}

export function TextField({ label, hint, problem, onChange, secureTextEntry, ...input }: Props) {
  const { t } = useText();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} problem={problem}>
      <InputBox
        aria-label={label}
        invalid={Boolean(problem)}
        onChangeText={onChange}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
              tone="muted"
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...input}
      />
    </Field>
  );
}
