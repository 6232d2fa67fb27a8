import type { ComponentProps } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { useText } from '@/lib/i18n';
import { LEVELS } from '@/types/constants';
import { type Division, divisionSchema, type Level } from '@/types/people';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { label?: string };

export function EmailField(props: Props) {
  const { t } = useText();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const { t } = useText();
  return (
    <TextField
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NameField(props: Props) {
  const { t } = useText();
  return (
    <TextField
      label={t('account.name')}
      hint={t('account.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function LevelField(props: { value: Level; onChange: (level: Level) => void }) {
  const { t } = useText();
  const options = LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }));
  return <ChipGroup label={t('common.level')} options={options} {...props} />;
}

export function DivisionField(props: {
  value: Division | null;
  onChange: (division: Division | null) => void;
}) {
  const { t } = useText();
  const options = [null, ...divisionSchema.options].map((value) => ({
    value,
    label: t(`account.divisions.${value ?? 'none'}`),
  }));
  return (
    <ChipGroup label={t('account.division')} hint={t('account.divisionHint')} options={options} {...props} />
  );
}
