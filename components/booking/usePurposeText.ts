import { useAgreedMatch } from '@/lib/hooks/useAgreedMatches';
import { useBooking } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { BookingPurpose } from '@/lib/rules/bookingWish';

/** Says what the next tap on the grid is for. Null when it is a plain booking. */
export function usePurposeText({ agreedMatchId, inviteUserId, moveId }: BookingPurpose) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const match = useAgreedMatch(agreedMatchId).data;
  const moving = useBooking(moveId).data;
  const when = (start?: string) => ({ when: start ? dayTime(start) : '…' });
  if (moveId) return t('booking.purpose.move', when(moving?.start));
  if (agreedMatchId) return t('booking.purpose.match', when(match?.start));
  return inviteUserId ? t('booking.purpose.invite') : null;
}
