import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import { toast, toastProblem } from '@/components/ui/Toast';
import { ApiError } from '@/lib/client/ApiError';
import { addBookingToCalendar } from '@/lib/hooks/useCalendar';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';

type Props = { booking: Booking } & Pick<ComponentProps<typeof Button>, 'variant' | 'compact'>;

export function AddToCalendarButton({ booking, ...look }: Props) {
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
    <Button
      variant="outline"
      icon="calendar-outline"
      {...look}
      label={t('notifications.calendar.add')}
      loading={adding.isPending}
      onPress={() => adding.mutate()}
    />
  );
}
