import type { BookingStep } from '@/lib/rules/bookingSteps';
import type { Booking } from '@/types/bookings';

import { CancelButton } from './CancelButton';
import { JoinButton } from './JoinButton';
import { LeaveButton } from './LeaveButton';
import { RecordResultButton } from './RecordResultButton';
import { WatchButton } from './WatchButton';

interface Props {
  booking: Booking;
  step: BookingStep;
  compact?: boolean;
}

export function BookingStepButton({ booking, step, compact }: Props) {
  switch (step) {
    case 'cancel':
      return <CancelButton booking={booking} compact={compact} />;
    case 'leave':
      return <LeaveButton booking={booking} compact={compact} />;
    case 'join':
      return <JoinButton booking={booking} inList={compact} />;
    case 'watch':
      return <WatchButton time={booking} />;
    case 'record':
      return <RecordResultButton bookingId={booking.id} />;
  }
}
