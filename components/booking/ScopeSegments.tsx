import { Segments } from '@/components/ui/Segments';
import { useText } from '@/lib/i18n';
import type { Booking, Scope } from '@/types/bookings';

interface Props {
  booking: Booking;
  value: Scope;
  onChange: (scope: Scope) => void;
}

/** "This date" or "this and later", for a booking that is in a series. */
export function ScopeSegments({ booking, ...choice }: Props) {
  const { t } = useText();
  if (!booking.seriesId) return null;
  const options = (['one', 'later'] as const).map((value) => ({
    value,
    label: t(`booking.series.scope.${value}`),
  }));
  return <Segments label={t('booking.series.scope.label')} options={options} {...choice} />;
}
