import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useText } from '@/lib/i18n';

// The names in the IANA database's zone.tab. Hermes has no Intl.supportedValuesOf to list them.
import timeZones from './timeZones.json';

interface Props extends Pick<FieldProps, 'problem'> {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField(props: Props) {
  const { t } = useText();
  const options = [...new Set([props.value, ...timeZones])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
  return (
    <SelectField
      {...props}
      label={t('account.newClub.timeZone')}
      hint={t('account.newClub.timeZoneHint')}
      options={options}
      searchable
    />
  );
}
