import { openMember } from '@/components/people/openMember';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useNudge, useWithdrawInvitation } from '@/lib/hooks/useInvitations';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { answerOf, notPlaying } from '@/lib/rules/invitations';
import type { Invitation } from '@/types/invitations';

import { InvitationBadge } from './InvitationBadge';

interface Props {
  /** Each invitee's latest invitation to one game. */
  invitations: Invitation[];
  /** Whether the member plays in it, and so may nudge. */
  isPlayer: boolean;
}

/** Those who were asked and are not playing: on standby, yet to answer, or unable to come. */
export function AskedCard({ invitations, isPlayer }: Props) {
  const { t } = useText();
  const now = useNow();
  const online = useOnline();
  const nudge = useNudge();
  const asked = notPlaying(invitations, now);
  const silent = asked.filter((invitation) => answerOf(invitation, now) === 'pending');
  const [first] = asked;
  if (!first) return null;

  const game = { agreedMatchId: first.agreedMatchId ?? undefined, bookingId: first.bookingId ?? undefined };
  const nudging = isPlayer && silent.length > 0 && (
    <Button
      compact
      variant="outline"
      icon="notifications-outline"
      label={t('social.match.nudge', { count: silent.length })}
      disabled={!online}
      loading={nudge.isPending}
      onPress={() =>
        quickAction(nudge.mutateAsync(game), ({ nudged }) =>
          toast(t('social.match.nudged', { count: nudged })),
        )
      }
    />
  );
  return (
    <Card title={t('social.invitations.invited')} actions={nudging}>
      {asked.map((invitation) => (
        <InviteeRow key={invitation.id} invitation={invitation} />
      ))}
    </Card>
  );
}

function InviteeRow({ invitation }: { invitation: Invitation }) {
  const { t, nameOf } = useText();
  const online = useOnline();
  const withdraw = useWithdrawInvitation();
  const { id: invitationId, from, to, status } = invitation;
  const mayWithdraw = useMe().user.id === from.id && status === 'pending';
  const named = { name: nameOf(to) };
  return (
    <PersonRow
      plain
      person={to}
      onPress={() => openMember(to.id)}
      badge={<InvitationBadge invitation={invitation} />}
      trailing={
        mayWithdraw && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('social.invitations.withdrawTo', named)}
            disabled={!online || withdraw.isPending}
            onPress={() =>
              quickAction(withdraw.mutateAsync({ invitationId }), () =>
                toast(t('social.invitations.withdrawnTo', named), 'muted'),
              )
            }
          />
        )
      }
    />
  );
}
