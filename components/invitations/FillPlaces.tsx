import { router } from 'expo-router';

import { shareAddress } from '@/components/inviteLinks/shareAddress';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { webAddressOf } from '@/lib/hooks/useInviteLinks';
import { useClub } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Booking } from '@/types/bookings';
import type { MatchFormat } from '@/types/matches';

interface Props {
  game: { format?: MatchFormat; times: string[]; booking: Booking | null; placesLeft: number };
  /** The screen that a shared link opens. */
  path: string;
  /** What the invitation form opens on. Left out for a member who may not invite. */
  invite?: { kind?: string; bookingId?: string; agreedMatchId?: string };
}

/** Invite and Share, for a game that is still to come. */
export function FillPlaces({ game: { format, times, booking, placesLeft }, path, invite }: Props) {
  const { t } = useText();
  const { dateTime, time } = useClubTime();
  const clubId = useClub().id;
  const online = useOnline();

  const summary = [
    t(`social.invitations.occasion.${format ?? 'session'}`),
    booking ? `${dateTime(booking.start)}–${time(booking.end)}` : times.map(dateTime).join(' / '),
    booking?.courtName ?? t('social.invitations.noCourt'),
    placesLeft > 0 ? t('social.invite.placesLeft', { count: placesLeft }) : t('social.match.full'),
  ];
  return (
    <Column gap="sm">
      <Row equal>
        {invite && (
          <Button
            compact
            variant={placesLeft > 0 ? 'partner' : 'outline'}
            icon="person-add"
            label={t('social.invitations.invitePlayers')}
            disabled={!online}
            onPress={() => router.push({ pathname: '/invite', params: invite })}
          />
        )}
        <Button
          compact
          variant="outline"
          icon="share-outline"
          label={t('social.links.share')}
          onPress={() => shareAddress(webAddressOf(`${path}?clubId=${clubId}`), summary.join(' · '))}
        />
      </Row>
      {invite && placesLeft === 0 && (
        <Text variant="caption" tone="muted" center>
          {t('social.invite.fullHint')}
        </Text>
      )}
    </Column>
  );
}
