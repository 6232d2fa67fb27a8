import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { useText } from '@/lib/i18n';
import { schemes } from '@/lib/theme';
import { usePreferences } from '@/store/usePreferences';

const CHOICES = [...schemes, 'system'] as const;

export function ThemePicker() {
  const { t } = useText();
  const current = usePreferences(({ theme }) => theme);
  return (
    <Field label={t('device.theme.title')} hint={t('device.theme.hint')}>
      <Segments
        label={t('device.theme.title')}
        options={CHOICES.map((value) => ({ value, label: t(`device.theme.${value}`) }))}
        value={current}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
    </Field>
  );
}
