import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { useText } from '@/lib/i18n';

import type { FieldOf } from './fieldOf';

interface Props {
  surface: FieldOf<string>;
  indoor: FieldOf<boolean>;
}

export function CourtKindFields({ surface, indoor }: Props) {
  const { t } = useText();
  return (
    <>
      <Field hint={t('courtAdmin.courts.indoorHint')} problem={indoor.problem}>
        <Segments
          label={t('courtAdmin.courts.kind')}
          options={[
            { value: false, label: t('courtAdmin.courts.outdoor') },
            { value: true, label: t('courtAdmin.courts.indoor') },
          ]}
          value={indoor.value}
          onChange={indoor.onChange}
        />
      </Field>
      <TextField
        label={t('courtAdmin.courts.surface')}
        placeholder={t('courtAdmin.courts.surfaceExample')}
        {...surface}
      />
    </>
  );
}
