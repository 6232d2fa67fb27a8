import { router } from 'expo-router';

import { shareAddress } from '@/components/inviteLinks/shareAddress';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { webAddressOf } from '@/lib/hooks/useInviteLinks';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { byOccasion, mayInviteTo } from '@/lib/rules/invitations';
import { lineUpProblem } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';

import { AnswerButtons } from './AnswerButtons';
import { InviteeRow } from './InviteeRow';

/** For an upcoming booking: the member's own invitation to it, whom they invited, and ways to invite more. */
export function BookingInvitations({ booking }: { booking: Booking }) {
  const { t } = useText();
  const { dateTime } = useClubTime();
  const myId = useMe().user.id;
  const club = useClub();
  const online = useOnline();
  const isUpcoming = lineUpProblem(booking, useNow()) === null;
  const { items } = useInvitations({ bookingId: booking.id, limit: 200 }, isUpcoming);
  if (!isUpcoming) return null;

  const received = items.find(({ to, status }) => to.id === myId && status === 'pending');
  const sent = byOccasion(items.filter(({ from }) => from.id === myId)).flatMap((game) => game.invitations);
  const kind = booking.isOpenSession ? 'session' : 'match';
  const canInvite = mayInviteTo(booking, myId, kind);

  const share = () =>
    shareAddress(
      webAddressOf(`/booking/${booking.id}?clubId=${club.id}`),
      t('social.invitations.shareSessionText', { when: dateTime(booking.start) }),
    );

  return (
    <>
      {received && (
        <Card highlight="partner" actions={<AnswerButtons invitation={received} />}>
          <PersonRow plain person={received.from} detail={t('social.invitations.from')} />
          {received.note !== '' && <FactRow icon="chatbubble-outline" text={received.note} />}
        </Card>
      )}
      {sent.length > 0 && (
        <Card title={t('social.invitations.invited')}>
          {sent.map((invitation) => (
            <InviteeRow key={invitation.id} invitation={invitation} />
          ))}
        </Card>
      )}
      {(canInvite || booking.isOpenSession) && (
        <Row equal>
          {canInvite && (
            <Button
              compact
              variant="partner"
              icon="person-add"
              label={t('social.invitations.invitePlayers')}
              disabled={!online}
              onPress={() => router.push({ pathname: '/invite', params: { kind, bookingId: booking.id } })}
            />
          )}
          {booking.isOpenSession && (
            <Button
              compact
              variant="outline"
              icon="share-outline"
              label={t('social.invitations.shareSession')}
              onPress={share}
            />
          )}
        </Row>
      )}
    </>
  );
}
