import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { answerOf } from '@/lib/rules/invitations';
import type { Invitation } from '@/types/invitations';

const TONES = {
  pending: 'accent',
  nudged: 'accent',
  ticked: 'success',
  standby: 'partner',
  accepted: 'success',
  declined: 'danger',
  withdrawn: 'muted',
  expired: 'muted',
} as const;

export function InvitationBadge({ invitation }: { invitation: Invitation }) {
  const { t } = useText();
  const answer = answerOf(invitation, useNow());
  return (
    <Badge
      label={t(`social.invitations.status.${answer}`, { place: invitation.standby })}
      tone={TONES[answer]}
    />
  );
}
