import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { openTab } from '@/components/ui/navigation';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useCourtOffer, useGiveCourt } from '@/lib/hooks/useAgreedMatches';
import { useBookCourt } from '@/lib/hooks/useBookings';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { clockOf } from '@/lib/rules/clubTime';
import { hasPassed, minutesAfter } from '@/lib/rules/ranges';
import type { AgreedMatch } from '@/types/agreedMatches';

/** One tap gives a match a court at its time: a booking that the member already has, or else a free one. */
export function GetCourt({ match: { id: agreedMatchId, start } }: { match: AgreedMatch }) {
  const { t } = useText();
  const { dayOf, timeRange, timeZone } = useClubTime();
  const { cancelCutoffHours } = useClub();
  const isFinal = hasPassed(minutesAfter(start, -60 * cancelCutoffHours), useNow());
  const online = useOnline();
  const { isKnown, offer, ownBookingId } = useCourtOffer(start);
  const book = useBookCourt();
  const give = useGiveCourt();
  const params = { date: dayOf(start), time: clockOf(start, timeZone), agreedMatchId };
  const named = offer && { court: offer.courtName, time: timeRange(offer.start, offer.end) };

  function take() {
    if (!offer) return;
    const taking: Promise<unknown> = ownBookingId
      ? give.mutateAsync({ agreedMatchId, bookingId: ownBookingId })
      : book.mutateAsync({ courtId: offer.courtId, start, end: offer.end, agreedMatchId });
    quickAction(taking, () => toast(t('social.match.booked', named)));
  }

  const caution = offer
    ? isFinal && !ownBookingId && 'social.match.noCancelling'
    : isKnown && 'social.match.noCourtThen';
  return (
    <Column gap="sm">
      {offer && (
        <Button
          key={offer.courtId}
          icon="calendar"
          label={t(ownBookingId ? 'social.match.useBooking' : 'social.match.bookThis', named)}
          disabled={!online}
          loading={book.isPending || give.isPending}
          onPress={take}
        />
      )}
      {caution && (
        <Text variant="caption" tone="muted" center>
          {t(caution)}
        </Text>
      )}
      <Button
        compact
        variant={offer ? 'plain' : 'accent'}
        label={t(offer ? 'social.match.otherCourt' : 'social.invitations.bookCourt')}
        disabled={!online}
        onPress={() => openTab({ pathname: '/courts', params })}
      />
    </Column>
  );
}
