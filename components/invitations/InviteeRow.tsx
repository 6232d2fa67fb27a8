import { useState } from 'react';

import { openMember } from '@/components/people/openMember';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { quickAction } from '@/components/ui/quickAction';
import { useWithdrawInvitation } from '@/lib/hooks/useInvitations';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { nextStep, statusAt } from '@/lib/rules/invitations';
import type { Invitation } from '@/types/invitations';

import { CallOffDialog } from './CallOffDialog';
import { InvitationBadge } from './InvitationBadge';

/** One person whom the member invited, with their answer. */
export function InviteeRow({ invitation }: { invitation: Invitation }) {
  const { t, nameOf } = useText();
  const now = useNow();
  const online = useOnline();
  const withdraw = useWithdrawInvitation();
  const [callingOff, setCallingOff] = useState(false);
  const status = statusAt(invitation, now);
  const isAgreed = nextStep(invitation, now) === 'bookCourt';

  return (
    <>
      <PersonRow
        plain
        person={invitation.to}
        onPress={() => openMember(invitation.to.id)}
        badge={<InvitationBadge status={status} />}
        trailing={
          (status === 'pending' || isAgreed) && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('social.invitations.withdrawTo', { name: nameOf(invitation.to) })}
              disabled={!online || withdraw.isPending}
              onPress={() =>
                isAgreed
                  ? setCallingOff(true)
                  : quickAction(withdraw.mutateAsync({ invitationId: invitation.id }))
              }
            />
          )
        }
      />
      {callingOff && (
        <CallOffDialog
          invitationId={invitation.id}
          other={invitation.to}
          onClose={() => setCallingOff(false)}
        />
      )}
    </>
  );
}
