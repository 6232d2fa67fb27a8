import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { TimeField } from '@/components/ui/TimeField';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { clockOf, dayOf, instantAt, shiftDay } from '@/lib/rules/clubTime';
import { placesLeft } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';
import type { Problem } from '@/types/errors';

import { FreeCourtsHint } from './FreeCourtsHint';

export interface Game {
  bookingId?: string;
  proposedAt?: string;
}

interface Props {
  bookings: Booking[];
  value: Game;
  onChange: (game: Game) => void;
  /** The time to start from when a time may be proposed in place of a booking. */
  firstProposal?: string;
  problem?: Problem;
}

/** One of the member's bookings, or a day and a time with no court yet. */
export function GameField({
  bookings,
  value: { bookingId, proposedAt },
  onChange,
  firstProposal,
  problem,
}: Props) {
  const { t } = useText();
  const { span, today } = useClubTime();
  const { timeZone, bookAheadDays } = useClub();
  const propose = (day: string, time: string) => onChange({ proposedAt: instantAt(day, time, timeZone) });

  function describe(booking: Booking) {
    const count = placesLeft(booking);
    const places = count > 0 ? t('social.invite.placesLeft', { count }) : t('errors.session_full');
    const where = booking.isOpenSession ? `${booking.courtName} · ${places}` : booking.courtName;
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
            chosen={proposedAt !== undefined}
            onPress={() => onChange({ proposedAt: proposedAt ?? firstProposal })}
          />
        )}
      </Column>
      {proposedAt && (
        <>
          <Row equal>
            <DayField
              label={t('social.invite.day')}
              value={dayOf(proposedAt, timeZone)}
              min={today}
              max={shiftDay(today, bookAheadDays)}
              onChange={(day) => propose(day, clockOf(proposedAt, timeZone))}
            />
            <TimeField
              label={t('social.invite.time')}
              value={clockOf(proposedAt, timeZone)}
              onChange={(time) => propose(dayOf(proposedAt, timeZone), time)}
            />
          </Row>
          <FreeCourtsHint proposedAt={proposedAt} onPick={(start) => onChange({ proposedAt: start })} />
        </>
      )}
    </Field>
  );
}
