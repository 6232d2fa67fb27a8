import { router } from 'expo-router';

import { AlertsOffer } from '@/components/alerts/AlertsOffer';
import { BookingStepButton } from '@/components/booking/BookingStepButton';
import { SameAgainRow } from '@/components/booking/SameAgainRow';
import { AskedCard } from '@/components/invitations/AskedCard';
import { DropOutButton } from '@/components/invitations/DropOutButton';
import { FillPlaces } from '@/components/invitations/FillPlaces';
import { ReceivedCard } from '@/components/invitations/ReceivedCard';
import { PlaySection } from '@/components/play/PlaySection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBooking } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { bookingStep } from '@/lib/rules/bookingSteps';
import { isComingFor, timesOf } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';
import type { AgreedMatch } from '@/types/agreedMatches';

import { GetCourt } from './GetCourt';
import { MatchHead } from './MatchHead';
import { OfferedTimes } from './OfferedTimes';
import { OpenToClubButton } from './OpenToClubButton';
import { PlayersCard } from './PlayersCard';

export function MatchOverview({ match }: { match: AgreedMatch }) {
  const myId = useMe().user.id;
  const now = useNow();
  const isOver = match.calledOff || hasPassed(match.start, now);
  return (
    <>
      <MatchHead match={match} />
      {isOver && <Afterwards match={match} />}
      {!isOver && (isComingFor(match, myId, now) ? <AsPlayer match={match} /> : <AsOnlooker match={match} />)}
    </>
  );
}

function AsPlayer({ match }: { match: AgreedMatch }) {
  const { id, booking, offeredTimes, invitations } = match;
  const myId = useMe().user.id;
  const isOwner = myId === booking?.owner.id;
  const awaitsAnswers = invitations.some(({ from, status }) => from.id === myId && status === 'pending');
  return (
    <>
      {offeredTimes.length > 0 ? (
        <OfferedTimes match={match} />
      ) : (
        <>
          {!booking && <GetCourt match={match} />}
          <PlayersCard match={match} />
        </>
      )}
      <AskedCard invitations={invitations} isPlayer />
      {awaitsAnswers && <AlertsOffer after="invitation" />}
      <FillPlaces
        game={{ ...match, times: timesOf(match) }}
        path={`/agreed-match/${id}`}
        invite={{ agreedMatchId: id }}
      />
      {offeredTimes.length === 0 && <OpenToClubButton match={match} />}
      {booking && isOwner ? (
        <BookingStepButton booking={booking} step="cancel" />
      ) : (
        <DropOutButton agreedMatchId={id} />
      )}
    </>
  );
}

/** For an invitee, or a member who followed a shared link. */
function AsOnlooker({ match }: { match: AgreedMatch }) {
  const { t } = useText();
  const myId = useMe().user.id;
  const now = useNow();
  const { invitations, placesLeft } = match;
  const booking = useBooking(match.booking?.id).data;
  const isKnown = !match.booking || booking !== undefined;
  const isAsked = invitations.some(({ to, status }) => to.id === myId && status === 'pending');
  const mayJoin = !isAsked && booking?.mayJoin && bookingStep(booking, myId, now) === 'join';
  return (
    <>
      <ReceivedCard invitations={invitations} />
      {mayJoin && <BookingStepButton booking={booking} step="join" />}
      {!isAsked && isKnown && !mayJoin && placesLeft > 0 && (
        <Notice tone="muted" message={t('social.match.byInvitation')} />
      )}
      {match.offeredTimes.length === 0 && <PlayersCard match={match} />}
      <AskedCard invitations={invitations.filter(({ to }) => !isAsked || to.id !== myId)} isPlayer={false} />
    </>
  );
}

function Afterwards({ match }: { match: AgreedMatch }) {
  const { t } = useText();
  const myId = useMe().user.id;
  const { format, players, booking, calledOff } = match;
  const othersIds = players.map(({ id }) => id).filter((id) => id !== myId);
  const played = othersIds.length > 0 && othersIds.length < players.length;
  return (
    <>
      <PlaySection agreedMatchId={match.id} />
      <PlayersCard match={match} />
      {played && booking && !calledOff && <SameAgainRow booking={booking} />}
      {played && (!booking || calledOff) && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('social.match.askAgain')}
          onPress={() => router.push({ pathname: '/invite', params: { userId: othersIds.join(), format } })}
        />
      )}
    </>
  );
}
