import { DayField } from '@/components/ui/DayField';
import { FormError } from '@/components/ui/FormError';
import { Column, Row } from '@/components/ui/Layout';
import { TimeField } from '@/components/ui/TimeField';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { clockOf, dayOf, instantAt } from '@/lib/rules/clubTime';
import type { Problem } from '@/types/errors';

interface Props {
  name: 'start' | 'end' | 'registrationDeadline';
  value: string;
  onChange: (instant: string) => void;
  problem?: Problem;
}

/** One of an event's instants, chosen as a day and a time on the club's clock. */
export function MomentField({ name, value, onChange, problem }: Props) {
  const { t } = useText();
  const { timeZone, today } = useClubTime();
  const day = dayOf(value, timeZone);
  const clock = clockOf(value, timeZone);
  return (
    <Column gap="sm">
      <Row equal>
        <DayField
          label={t(`events.admin.${name}.day`)}
          value={day}
          min={today}
          onChange={(chosen) => onChange(instantAt(chosen, clock, timeZone))}
        />
        <TimeField
          label={t(`events.admin.${name}.time`)}
          value={clock}
          stepMinutes={15}
          onChange={(chosen) => onChange(instantAt(day, chosen, timeZone))}
        />
      </Row>
      <FormError problem={problem} />
    </Column>
  );
}
