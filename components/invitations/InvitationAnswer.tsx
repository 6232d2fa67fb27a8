import { Notice } from '@/components/ui/Notice';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useInvitation } from '@/lib/hooks/useInvitations';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { statusAt } from '@/lib/rules/invitations';

import { AnswerButtons } from './AnswerButtons';
import { InvitationBadge } from './InvitationBadge';

interface Props {
  invitationId: string;
  /** The time that the words around it name. */
  shownStart: string | undefined;
}

/** For a received invitation that is described elsewhere: the buttons to answer it, or how it ended. */
export function InvitationAnswer({ invitationId, shownStart }: Props) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const invitation = useInvitation(invitationId).data;
  const now = useNow();
  if (!invitation) return null;
  if (statusAt(invitation, now) !== 'pending') return <InvitationBadge invitation={invitation} />;

  const { start, offeredTimes } = invitation;
  return (
    <>
      {start !== shownStart && offeredTimes.length === 0 && (
        <Notice icon="time" message={t('social.invitations.nowAt', { when: dayTime(start) })} />
      )}
      <AnswerButtons invitation={invitation} />
    </>
  );
}
