import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { placesLeft, registrationProblem } from '@/lib/rules/events';
import { hasPassed } from '@/lib/rules/ranges';
import type { EventSummary } from '@/types/events';

/** Where the member stands in an event, or else whether there is room. */
export function EventBadge({ event }: { event: EventSummary }) {
  const { t } = useText();
  const now = useNow();
  const mine = event.myRegistration;
  const count = placesLeft(event);

  if (event.status === 'cancelled') return <Badge tone="danger" label={t('events.badges.cancelled')} />;
  if (hasPassed(event.end, now)) return null;
  if (mine?.status === 'registered') {
    return <Badge tone="success" icon="checkmark" label={t('events.badges.registered')} />;
  }
  if (mine) {
    return (
      <Badge tone="partner" label={t('events.badges.waitlisted', { position: mine.waitlistPosition })} />
    );
  }
  if (registrationProblem(event, now)) return <Badge tone="muted" label={t('events.badges.closed')} />;
  if (count === 0) return <Badge tone="muted" label={t('events.badges.full')} />;
  return <Badge tone="accent" label={t('events.badges.placesLeft', { count })} />;
}
