import { useNow } from '@/lib/hooks/useNow';
import { frozenProblem } from '@/lib/rules/events';
import type { EventSummary } from '@/types/events';

import { EventCard } from './EventCard';
import { Withdrawal } from './Withdrawal';

/** An event in the member's schedule. */
export function RegistrationCard({ event }: { event: EventSummary }) {
  const entry = frozenProblem(event, useNow()) ? null : event.myRegistration;
  return <EventCard event={event} actions={entry && <Withdrawal event={event} entry={entry} compact />} />;
}
