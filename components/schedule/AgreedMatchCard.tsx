import { router } from 'expo-router';
import { useState } from 'react';

import { CallOffDialog } from '@/components/invitations/CallOffDialog';
import { NextStepButton } from '@/components/invitations/NextStepButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useInvitation } from '@/lib/hooks/useInvitations';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { nextStep } from '@/lib/rules/invitations';
import type { ScheduleEntry } from '@/types/schedule';

/** An accepted match invitation that has no court. */
export function AgreedMatchCard({ entry }: { entry: Extract<ScheduleEntry, { kind: 'invitation' }> }) {
  const { t, nameOf } = useText();
  const { dayTime } = useClubTime();
  const now = useNow();
  const online = useOnline();
  const myId = useMe().user.id;
  const invitation = useInvitation(entry.id).data;
  const [isAsking, setAsking] = useState(false);
  const step = invitation && nextStep(invitation, now);
  const isInviter = invitation?.from.id === myId;
  const open = () => router.push({ pathname: '/invitations', params: { invitationId: entry.id } });
  // With several invitees, the inviter chooses on the invitation whom to call off.
  const callOff = () => (isInviter && entry.players.length > 1 ? open() : setAsking(true));

  const actions = invitation && step && (
    <Row equal>
      <NextStepButton invitation={invitation} step={step} />
      {step === 'bookCourt' && (
        <Button
          compact
          variant="dangerLine"
          label={t('social.invitations.callOff')}
          disabled={!online}
          onPress={callOff}
        />
      )}
    </Row>
  );

  return (
    <>
      <Card title={dayTime(entry.start)} onPress={open} actions={actions}>
        <FactRow icon="trophy-outline" text={t(`schedule.${entry.format}`)} />
        <FactRow icon="people-outline" text={entry.players.map(nameOf).join(', ')} />
        {step === 'bookCourt' && (
          <FactRow icon="location-outline" tone="accent" text={t('schedule.noCourt')} />
        )}
      </Card>
      {isAsking && invitation && (
        <CallOffDialog
          invitationId={entry.id}
          other={isInviter ? invitation.to : invitation.from}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
