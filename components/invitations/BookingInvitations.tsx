import { MenuRow } from '@/components/ui/MenuRow';
import { useAgreedMatch, useAgreedMatches } from '@/lib/hooks/useAgreedMatches';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { byOccasion, MATCH_PLACES, mayInviteTo } from '@/lib/rules/invitations';
import { everyoneOn, lineUpProblem, placesLeft } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';
import { PAGE_MAX } from '@/types/constants';

import { AskedCard } from './AskedCard';
import { FillPlaces } from './FillPlaces';
import { openAgreedMatch } from './openGame';
import { ReceivedCard } from './ReceivedCard';

/** For an upcoming booking: the member's own invitation to it, who else was asked, and ways to fill it. */
export function BookingInvitations({ booking }: { booking: Booking }) {
  return lineUpProblem(booking, useNow()) ? null : <ComingInvitations booking={booking} />;
}

function ComingInvitations({ booking }: { booking: Booking }) {
  const { t } = useText();
  const myId = useMe().user.id;
  const own = byOccasion(useInvitations({ bookingId: booking.id, limit: PAGE_MAX }).items)[0];
  const playedIn = useAgreedMatches().items.find(({ bookingId }) => bookingId === booking.id);
  const match = useAgreedMatch(playedIn?.id ?? own?.lead.agreedMatchId ?? undefined).data;
  const invitations = match?.invitations ?? own?.invitations ?? [];

  const isPlayer = everyoneOn(booking).includes(myId);
  const isSession = booking.isOpenSession || own || booking.playersNeeded > MATCH_PLACES.doubles;
  const kind = isSession ? 'session' : 'match';
  const invite = match ? { agreedMatchId: match.id } : { kind, bookingId: booking.id };
  const mayInvite = match ? isPlayer : mayInviteTo(booking, myId, kind);
  const free = match?.placesLeft ?? placesLeft(booking);

  return (
    <>
      <ReceivedCard invitations={invitations} />
      <AskedCard invitations={invitations.filter(({ to }) => to.id !== myId)} isPlayer={isPlayer} />
      {(isPlayer || booking.isOpenSession) && (
        <FillPlaces
          game={{ format: match?.format, times: [], booking, placesLeft: free }}
          path={`/booking/${booking.id}`}
          invite={mayInvite ? invite : undefined}
        />
      )}
      {match && (
        <MenuRow
          icon="flash-outline"
          label={t(`social.invitations.occasion.${match.format}`)}
          detail={t('social.match.ofBooking')}
          onPress={() => openAgreedMatch(match.id)}
        />
      )}
    </>
  );
}
