import { router } from 'expo-router';

import { Faces } from '@/components/people/Faces';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { type Occasion, statusAt } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';

import { AnswerButtons } from './AnswerButtons';
import { InvitationBadge } from './InvitationBadge';
import { screenOfGame } from './openGame';

/** A game that the member was invited to, or invited others to. It opens the game's own screen. */
export function OccasionCard({ occasion: { lead, invitations } }: { occasion: Occasion }) {
  const { t, nameOf } = useText();
  const { span, dayTime } = useClubTime();
  const now = useNow();
  const online = useOnline();
  const myId = useMe().user.id;
  const { agreedMatchId, start, end, courtName, players, offeredTimes } = lead;
  const isMine = lead.from.id === myId;
  const needsAnswer = !isMine && statusAt(lead, now) === 'pending';
  const isAgreed = lead.status === 'accepted' && players.some(({ id }) => id === myId);
  const hasBegun = hasPassed(start, now);
  const unanswered = isMine ? invitations.filter((one) => statusAt(one, now) === 'pending') : [];

  const recording = isAgreed && hasBegun && !lead.matchId && agreedMatchId && (
    <Button
      compact
      icon="create"
      label={t('social.invitations.recordResult')}
      disabled={!online}
      onPress={() => router.push({ pathname: '/match/new', params: { agreedMatchId } })}
    />
  );

  return (
    <Card
      title={t(`social.invitations.occasion.${lead.format ?? 'session'}`)}
      highlight={needsAnswer ? 'partner' : undefined}
      onPress={() => router.push(screenOfGame(lead))}
      actions={needsAnswer ? <AnswerButtons invitation={lead} /> : recording}
    >
      {needsAnswer && <PersonRow plain person={lead.from} detail={t('social.invitations.from')} />}
      {offeredTimes.length === 0 ? (
        <>
          <FactRow icon="time-outline" text={end ? span(start, end) : dayTime(start)} />
          <FactRow
            icon="location-outline"
            tone={isAgreed && !courtName && !hasBegun ? 'accent' : undefined}
            text={courtName ?? t('social.invitations.noCourt')}
          />
        </>
      ) : (
        !needsAnswer && (
          <FactRow icon="time-outline" text={offeredTimes.map((time) => dayTime(time.start)).join(' / ')} />
        )
      )}
      {needsAnswer && lead.note !== '' && <FactRow icon="chatbubble-outline" text={lead.note} />}
      {players.length > (needsAnswer ? 1 : 0) && <Faces people={players} />}
      {unanswered.length > 0 && (
        <FactRow
          icon="hourglass-outline"
          text={t('social.invitations.asked', { names: unanswered.map(({ to }) => nameOf(to)).join(', ') })}
        />
      )}
      {!needsAnswer && !isAgreed && unanswered.length === 0 && (
        <Row>
          <InvitationBadge invitation={lead} />
        </Row>
      )}
    </Card>
  );
}
