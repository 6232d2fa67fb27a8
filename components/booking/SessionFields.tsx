import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useText } from '@/lib/i18n';
import { type Booking, PLAYERS_NEEDED } from '@/types/bookings';

export type SessionChoice = Pick<Booking, 'isOpenSession' | 'playersNeeded'>;

interface Props {
  value: SessionChoice;
  onChange: (value: SessionChoice) => void;
  joined?: number;
}

export function SessionFields({ value, onChange, joined = 0 }: Props) {
  const { t } = useText();
  return (
    <>
      <ToggleRow
        label={t('booking.book.openSession')}
        hint={t('booking.book.openSessionHint')}
        value={value.isOpenSession}
        onChange={(isOpenSession) => onChange({ ...value, isOpenSession })}
      />
      {value.isOpenSession && (
        <Stepper
          label={t('booking.book.playersNeeded')}
          hint={t('booking.book.playersNeededHint')}
          min={Math.max(PLAYERS_NEEDED.min, joined)}
          max={PLAYERS_NEEDED.max}
          value={value.playersNeeded}
          onChange={(playersNeeded) => onChange({ ...value, playersNeeded })}
        />
      )}
    </>
  );
}
