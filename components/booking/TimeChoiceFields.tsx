import { FormError } from '@/components/ui/FormError';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SectionHead } from '@/components/ui/SectionHead';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { isUsedUp } from '@/lib/rules/bookingLimits';
import { byStart } from '@/lib/rules/ranges';

import { CourtTimeRow } from './CourtTimeRow';
import { DurationChips } from './DurationChips';
import { NearestFree } from './NearestFree';
import type { TimeChoice } from './useTimeChoice';

const HELD_SHOWN = 6;

function Obstacle({ choice }: { choice: TimeChoice }) {
  const { t } = useText();
  const { duration } = useClubTime();
  const online = useOnline();
  const { problem, wasFree, durations, minutes } = choice;
  if (!problem)
    return !online && <Notice tone="muted" icon="cloud-offline" message={t('common.needsConnection')} />;
  if (problem.params?.ownBookingId) return <Notice message={t('booking.book.alreadyYours')} />;
  if (problem.code !== 'slot_taken' || wasFree) return <FormError problem={problem} />;
  const startsFree = durations.length > 0;
  return (
    <Notice
      message={
        startsFree ? t('booking.book.doesNotFit', { duration: duration(minutes) }) : t('booking.book.taken')
      }
    />
  );
}

interface Props {
  choice: TimeChoice;
  /** Shows only the lengths, while something else speaks for the time. */
  quiet?: boolean;
  onOpenBooking: (bookingId: string) => void;
}

/** The length, what stands in the way of the chosen time, and the ways round it. */
export function TimeChoiceFields({ choice, quiet, onOpenBooking }: Props) {
  const { t } = useText();
  const { day, time, minutes, durations, fits } = choice;
  const isTheirs = choice.problem?.params?.ownBookingId !== undefined;
  const usedUp = quiet ? undefined : choice.allowances.find(isUsedUp);
  return (
    <>
      {!quiet && <Obstacle choice={choice} />}
      {usedUp && (
        <Column gap="sm">
          <SectionHead title={t(`booking.limits.held.${usedUp.code}`)} />
          {[...usedUp.used]
            .sort(byStart)
            .slice(0, HELD_SHOWN)
            .map((booking) => (
              <CourtTimeRow key={booking.id} time={booking} onPick={({ id }) => onOpenBooking(id)} />
            ))}
        </Column>
      )}
      {durations.length > 0 && (!usedUp || usedUp.code === 'peak_limit') && (
        <DurationChips durations={durations} value={minutes} onChange={choice.setMinutes} />
      )}
      {day && !quiet && !usedUp && !fits && !isTheirs && (
        <NearestFree day={day} wanted={time} onPick={choice.moveTo} />
      )}
    </>
  );
}
