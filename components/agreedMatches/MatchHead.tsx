import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ClubTimeNote } from '@/components/ui/ClubTimeNote';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import type { AgreedMatch } from '@/types/agreedMatches';

/** When and where, and how the match stands. With a court, it opens the booking. */
export function MatchHead({ match }: { match: AgreedMatch }) {
  const { t } = useText();
  const { day, time, timeRange } = useClubTime();
  const { start, booking, offeredTimes, placesLeft, calledOff } = match;
  const isOpen = !hasPassed(start, useNow()) && !calledOff;
  const hasTime = offeredTimes.length === 0;

  return (
    <Card
      cancelled={calledOff}
      onPress={booking ? () => router.navigate(`/booking/${booking.id}`) : undefined}
    >
      <Row wrap>
        {calledOff && <Badge tone="danger" label={t('social.match.calledOff')} />}
        {isOpen && hasTime && placesLeft === 0 && <Badge tone="success" label={t('social.match.full')} />}
        {isOpen && placesLeft > 0 && (
          <Badge tone="partner" label={t('social.invite.placesLeft', { count: placesLeft })} />
        )}
        {isOpen && booking?.isOpenSession && <Badge icon="people" label={t('social.match.openToClub')} />}
      </Row>
      <Row>
        <Fill gap="xs">
          <Text variant={hasTime ? 'figure' : 'title'} tone={calledOff ? 'muted' : 'accent'}>
            {hasTime
              ? booking
                ? timeRange(start, booking.end)
                : time(start)
              : t(isOpen ? 'social.match.findingTime' : 'social.match.noTimeFixed')}
          </Text>
          <Text variant="strong">
            {hasTime
              ? `${day(start)} · ${booking?.courtName ?? t('social.invitations.noCourt')}`
              : isOpen && t('social.match.firstToFill')}
          </Text>
        </Fill>
        {booking && <Icon name="chevron-forward" tone="muted" size={18} />}
      </Row>
      <ClubTimeNote at={start} />
    </Card>
  );
}
