import { Button } from '@/components/ui/Button';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useChangeBooking } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { AgreedMatch } from '@/types/agreedMatches';

/** Makes the match's booking an open session with just the places that the match has left. */
export function OpenToClubButton({ match: { booking, placesLeft } }: { match: AgreedMatch }) {
  const { t, nameOf } = useText();
  const myId = useMe().user.id;
  const online = useOnline();
  const edit = useChangeBooking();
  if (placesLeft === 0 || booking?.isOpenSession) return null;

  if (booking?.owner.id !== myId) {
    return (
      <Text variant="caption" tone="muted" center>
        {booking
          ? t('social.match.ownerOpens', { name: nameOf(booking.owner) })
          : t('social.match.openNeedsCourt')}
      </Text>
    );
  }
  const playersNeeded = booking.players.length + booking.guestCount + placesLeft;
  return (
    <Button
      compact
      variant="outline"
      icon="people-outline"
      label={t('social.match.open')}
      disabled={!online}
      loading={edit.isPending}
      onPress={() =>
        quickAction(edit.mutateAsync({ bookingId: booking.id, isOpenSession: true, playersNeeded }), () =>
          toast(t('social.match.opened', { count: placesLeft })),
        )
      }
    />
  );
}
