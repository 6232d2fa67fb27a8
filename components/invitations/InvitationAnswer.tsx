import { useInvitation } from '@/lib/hooks/useInvitations';
import { useNow } from '@/lib/hooks/useNow';
import { statusAt } from '@/lib/rules/invitations';

import { AnswerButtons } from './AnswerButtons';
import { InvitationBadge } from './InvitationBadge';

/** For a received invitation that is described elsewhere: the buttons to answer it, or how it ended. */
export function InvitationAnswer({ invitationId }: { invitationId: string }) {
  const invitation = useInvitation(invitationId).data;
  const now = useNow();
  if (!invitation) return null;
  const status = statusAt(invitation, now);
  return status === 'pending' ? (
    <AnswerButtons invitation={invitation} />
  ) : (
    <InvitationBadge status={status} />
  );
}
