import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { placesLeft } from '@/lib/rules/openSessions';
import { hasPassed } from '@/lib/rules/ranges';
import type { Booking } from '@/types/bookings';

/** Where a booking stands. An upcoming private one needs no badge. */
export function BookingBadge({ booking }: { booking: Booking }) {
  const { t } = useText();
  const now = useNow();
  const count = placesLeft(booking);
  if (booking.status === 'cancelled') return <Badge tone="danger" label={t('booking.detail.cancelled')} />;
  if (hasPassed(booking.end, now)) return <Badge tone="muted" label={t('booking.detail.finished')} />;
  if (hasPassed(booking.start, now)) return <Badge tone="success" label={t('booking.detail.playing')} />;
  if (!booking.isOpenSession) return null;
  const label = count > 0 ? t('booking.session.placesShort', { count }) : t('booking.session.full');
  return <Badge tone={count > 0 ? 'partner' : 'muted'} icon="people" label={label} />;
}
