import { useMutation } from '@tanstack/react-query';

import { MenuRow } from '@/components/ui/MenuRow';
import { toast, toastProblem } from '@/components/ui/Toast';
import { ApiError } from '@/lib/client/ApiError';
import { addBookingToCalendar } from '@/lib/hooks/useCalendar';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

export function AddToCalendarRow({ booking }: { booking: Booking }) {
  const { t } = useText();
  const club = useClub();
  const adding = useMutation({
    mutationFn: () => addBookingToCalendar(booking, club),
    onError: (error: Error) =>
      error instanceof ApiError
        ? toastProblem(error.problem)
        : toast(t('notifications.calendar.cannotOpen'), 'danger'),
  });
  return (
    <MenuRow
      icon="calendar-outline"
      label={t('notifications.calendar.add')}
      disabled={adding.isPending}
      onPress={() => adding.mutate()}
    />
  );
}
