import { useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { Chip, ChipRows } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useText } from '@/lib/i18n';
import { REGULARS_ASKED_DAYS } from '@/lib/rules/bookingSeries';
import { REGULARS_MAX } from '@/types/bookings';
import type { Person } from '@/types/people';

interface Props {
  ownerId: string;
  value: Person[];
  disabled?: boolean;
  onChange: (regulars: Person[]) => void;
}

export function RegularsField({ ownerId, value, disabled, onChange }: Props) {
  const { t, nameOf } = useText();
  const [isPicking, setPicking] = useState(false);
  const label = t('booking.series.regulars');
  return (
    <Field label={label} hint={t('booking.series.regularsHint', { days: REGULARS_ASKED_DAYS })}>
      <ChipRows>
        {value.map((person) => (
          <Chip
            key={person.id}
            typed
            icon="close"
            label={nameOf(person)}
            accessibilityLabel={t('booking.session.removeNamed', { name: nameOf(person) })}
            disabled={disabled}
            onPress={() => onChange(value.filter(({ id }) => id !== person.id))}
          />
        ))}
        {value.length < REGULARS_MAX && (
          <Chip
            icon="add"
            label={t('booking.series.addRegulars')}
            disabled={disabled}
            onPress={() => setPicking(true)}
          />
        )}
      </ChipRows>
      <MemberPicker
        inviting
        visible={isPicking}
        title={label}
        max={REGULARS_MAX - value.length}
        excludeIds={[ownerId, ...value.map(({ id }) => id)]}
        onPick={(members) => onChange([...value, ...members.map(({ user }) => user)])}
        onClose={() => setPicking(false)}
      />
    </Field>
  );
}
