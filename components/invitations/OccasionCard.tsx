import { useState } from 'react';

import { openMember } from '@/components/people/openMember';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { lacksPlayers, MATCH_PLACES, nextStep, type Occasion, statusAt } from '@/lib/rules/invitations';

import { AnswerButtons } from './AnswerButtons';
import { CallOffDialog } from './CallOffDialog';
import { InvitationBadge } from './InvitationBadge';
import { InviteeRow } from './InviteeRow';
import { InviteMoreButton } from './InviteMoreButton';
import { NextStepButton } from './NextStepButton';

/** A game that the member was invited to, or invited others to, with whatever comes next. */
export function OccasionCard({ occasion: { lead, invitations } }: { occasion: Occasion }) {
  const { t, nameOf } = useText();
  const { span, dayTime } = useClubTime();
  const now = useNow();
  const isMine = useMe().user.id === lead.from.id;
  const [callingOff, setCallingOff] = useState(false);
  const status = statusAt(lead, now);
  const step = isMine && status === 'pending' && lead.bookingId ? 'seeBooking' : nextStep(lead, now);
  const needsPlayers = isMine && lacksPlayers(lead, now);
  const needsAnswer = !isMine && status === 'pending';

  const actions = needsAnswer ? (
    <AnswerButtons invitation={lead} />
  ) : (
    (step || needsPlayers) && (
      <Row equal>
        {needsPlayers && <InviteMoreButton invitation={lead} />}
        {!isMine && step === 'bookCourt' && (
          <Button
            compact
            variant="outline"
            label={t('social.invitations.callOff')}
            onPress={() => setCallingOff(true)}
          />
        )}
        {step && <NextStepButton invitation={lead} step={step} />}
      </Row>
    )
  );

  return (
    <Card
      title={t(`social.invitations.occasion.${lead.format ?? 'session'}`)}
      highlight={needsAnswer ? 'partner' : undefined}
      trailing={!isMine && !needsAnswer && <InvitationBadge status={status} />}
      actions={actions}
    >
      {!isMine && (
        <PersonRow
          plain
          person={lead.from}
          detail={t('social.invitations.from')}
          onPress={() => openMember(lead.from.id)}
        />
      )}
      <FactRow icon="time-outline" text={lead.end ? span(lead.start, lead.end) : dayTime(lead.start)} />
      <FactRow icon="location-outline" text={lead.courtName ?? t('social.invitations.noCourt')} />
      {!isMine && lead.players.length > 1 && (
        <FactRow icon="people-outline" text={lead.players.map(nameOf).join(', ')} />
      )}
      {needsPlayers && lead.format && (
        <FactRow
          icon="people-outline"
          text={t('social.invitations.playersIn', {
            count: lead.players.length,
            total: MATCH_PLACES[lead.format] + 1,
          })}
        />
      )}
      {lead.note !== '' && <FactRow icon="chatbubble-outline" text={lead.note} />}
      {isMine && invitations.map((invitation) => <InviteeRow key={invitation.id} invitation={invitation} />)}
      {callingOff && (
        <CallOffDialog invitationId={lead.id} other={lead.from} onClose={() => setCallingOff(false)} />
      )}
    </Card>
  );
}
