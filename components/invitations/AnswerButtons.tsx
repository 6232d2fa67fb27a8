import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useAcceptInvitation, useClash, useDeclineInvitation } from '@/lib/hooks/useInvitations';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { tickedTimes } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';
import type { Invitation } from '@/types/invitations';

import { TimeTicks } from './TimeTicks';

/** The ways to answer a pending invitation. They start afresh when its time changes, so no tap is for an old one. */
export function AnswerButtons({ invitation }: { invitation: Invitation }) {
  const { id, start, offeredTimes } = invitation;
  const Answer = offeredTimes.length > 0 ? TimesAnswer : PlaceAnswer;
  return <Answer key={`${id} ${start}`} invitation={invitation} />;
}

function PlaceAnswer({ invitation }: { invitation: Invitation }) {
  const { t, nameOf } = useText();
  const { time, timeRange } = useClubTime();
  const clash = useClash(invitation);
  const { full, standby, start } = invitation;
  const named = { name: nameOf(invitation.from) };
  const accepting = full
    ? { label: t('social.invitations.joinStandby'), spoken: t('social.invitations.standbyFrom', named) }
    : { label: t('common.accept'), spoken: t('social.invitations.acceptFrom', named) };

  return (
    <Column gap="sm">
      {full && (
        <Notice
          tone="muted"
          icon="people"
          message={
            standby ? t('social.invitations.onStandby', { place: standby }) : t('social.invitations.full')
          }
        />
      )}
      {!full && standby !== null && <Notice tone="success" message={t('social.invitations.placeFree')} />}
      {clash && !full && (
        <Notice
          icon="warning"
          message={t('social.invitations.clash', {
            when: clash.end > clash.start ? timeRange(clash.start, clash.end) : time(clash.start),
          })}
        />
      )}
      <Buttons invitation={invitation} starts={[start]} accepting={full && standby ? undefined : accepting} />
    </Column>
  );
}

function TimesAnswer({ invitation }: { invitation: Invitation }) {
  const { t } = useText();
  const now = useNow();
  const sent = tickedTimes(invitation);
  const [draft, setDraft] = useState<string[]>();
  const offered = invitation.offeredTimes.map(({ start }) => start).filter((start) => !hasPassed(start, now));
  const ticked = offered.filter((start) => (draft ?? sent).includes(start));
  const isSent = sent.length > 0 && String(ticked) === String(sent);
  const label = t('social.match.sendTimes');
  return (
    <Column gap="sm">
      <TimeTicks times={offered} value={ticked} onChange={setDraft} />
      {isSent && <Notice tone="muted" icon="hourglass-outline" message={t('social.match.timesSent')} />}
      <Buttons
        invitation={invitation}
        starts={ticked}
        accepting={isSent ? undefined : { label, spoken: label }}
      />
    </Column>
  );
}

interface ButtonsProps {
  invitation: Invitation;
  /** The times that the member is looking at, and says yes to. */
  starts: string[];
  /** Left out once the member has said yes, and can only take it back. */
  accepting?: { label: string; spoken: string };
}

function Buttons({ invitation: { id: invitationId, from }, starts, accepting }: ButtonsProps) {
  const { t, nameOf } = useText();
  const { dayTime } = useClubTime();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const disabled = !useOnline() || accept.isPending || decline.isPending;
  const named = { name: nameOf(from) };

  const sayYes = () =>
    quickAction(accept.answer({ invitationId, starts }), (outcome) => {
      if ('placeInLine' in outcome)
        toast(t('social.invitations.onStandby', { place: outcome.placeInLine }), 'accent');
      else if (outcome.status === 'accepted')
        toast(t('social.invitations.accepted', { when: dayTime(outcome.start) }));
      else toast(t('social.match.timesSentTo', named));
    });
  const sayNo = () =>
    quickAction(decline.mutateAsync({ invitationId }), () =>
      toast(t('social.invitations.declined', named), 'muted'),
    );

  return (
    <Row equal key={accepting?.label}>
      <Button
        compact
        variant="outline"
        label={t('common.decline')}
        accessibilityLabel={t('social.invitations.declineFrom', named)}
        disabled={disabled}
        loading={decline.isPending}
        onPress={sayNo}
      />
      {accepting && (
        <Button
          compact
          label={accepting.label}
          accessibilityLabel={accepting.spoken}
          disabled={disabled || starts.length === 0}
          loading={accept.isPending}
          onPress={sayYes}
        />
      )}
    </Row>
  );
}
