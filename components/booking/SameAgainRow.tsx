import { useState } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { nextWeeklyStart, type Wish, wishFor } from '@/lib/rules/bookingWish';
import type { Booking } from '@/types/bookings';

import { BookSheet } from './BookSheet';
import { presetFrom } from './useBookingDraft';

/** Books the same court and time in the coming week, with the same session, and asks the same players. */
export function SameAgainRow({ booking }: { booking: Booking }) {
  const { t } = useText();
  const time = useClubTime();
  const userId = useMe().user.id;
  const [wish, setWish] = useState<Wish>();
  const start = nextWeeklyStart(booking.start, useNow(), time.timeZone);
  const preset = presetFrom(booking, userId);
  return (
    <>
      <MenuRow
        icon="repeat"
        label={t(preset.invite.length > 0 ? 'booking.detail.sameAgain' : 'booking.detail.nextWeek')}
        detail={time.dateTime(start)}
        onPress={() => setWish({ ...wishFor(booking), start })}
      />
      {wish && <BookSheet wish={wish} preset={preset} onClose={() => setWish(undefined)} />}
    </>
  );
}
