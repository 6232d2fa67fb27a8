import { BookingStepButton } from '@/components/booking/BookingStepButton';
import { RegistrationCard } from '@/components/events/RegistrationCard';
import { DropOutButton } from '@/components/invitations/DropOutButton';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { bookingStep } from '@/lib/rules/bookingSteps';
import { hasPassed } from '@/lib/rules/ranges';
import type { ScheduleEntry } from '@/types/schedule';

import { GameCard } from './GameCard';

function ScheduleEntryCard({ entry }: { entry: ScheduleEntry }) {
  const userId = useMe().user.id;
  const now = useNow();
  if (entry.kind === 'registration') return <RegistrationCard event={entry.event} />;
  if (entry.kind === 'invitation')
    return (
      <GameCard
        entry={entry}
        actions={
          !hasPassed(entry.start, now) && <DropOutButton agreedMatchId={entry.agreedMatchId} compact />
        }
      />
    );
  const { booking } = entry;
  const step = bookingStep(booking, userId, now);
  return (
    <GameCard entry={entry} actions={step && <BookingStepButton booking={booking} step={step} compact />} />
  );
}

// The key keeps a recycled row from carrying an open dialog over to another entry.
export const renderEntry = (entry: ScheduleEntry) => <ScheduleEntryCard key={entry.id} entry={entry} />;
