import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { placesLeft } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';
import type { Problem } from '@/types/errors';

import { ProposedTimes } from './ProposedTimes';

export interface Game {
  bookingId?: string;
  proposedTimes?: string[];
}

interface Props {
  bookings: Booking[];
  value: Game;
  onChange: (game: Game) => void;
  /** The time to start from when a time may be proposed in place of a booking. */
  firstProposal?: string;
  problem?: Problem;
}

/** One of the member's bookings, or times with no court yet. */
export function GameField({
  bookings,
  value: { bookingId, proposedTimes },
  onChange,
  firstProposal,
  problem,
}: Props) {
  const { t } = useText();
  const { span } = useClubTime();

  function describe(booking: Booking) {
    const count = placesLeft(booking);
    const places = count > 0 ? t('social.invite.placesLeft', { count }) : t('errors.session_full');
    const where =
      booking.isOpenSession || count <= 0 ? `${booking.courtName} · ${places}` : booking.courtName;
    return `${span(booking.start, booking.end)}\n${where}`;
  }

  return (
    <Field label={t('social.invite.when')} problem={problem}>
      <Column gap="sm" role="radiogroup" aria-label={t('social.invite.when')}>
        {bookings.map((booking) => (
          <OptionRow
            key={booking.id}
            label={describe(booking)}
            leading={
              <Icon name={booking.isOpenSession ? 'people-outline' : 'calendar-outline'} tone="muted" />
            }
            chosen={booking.id === bookingId}
            onPress={() => onChange({ bookingId: booking.id })}
          />
        ))}
        {firstProposal && (
          <OptionRow
            label={t('social.invite.proposeTime')}
            leading={<Icon name="time-outline" tone="muted" />}
            chosen={proposedTimes !== undefined}
            onPress={() => onChange({ proposedTimes: proposedTimes ?? [firstProposal] })}
          />
        )}
      </Column>
      {proposedTimes && (
        <ProposedTimes value={proposedTimes} onChange={(starts) => onChange({ proposedTimes: starts })} />
      )}
    </Field>
  );
}
