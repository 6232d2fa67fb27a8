import { Badge } from '@/components/ui/Badge';
import { useText } from '@/lib/i18n';
import type { Invitation } from '@/types/invitations';

const TONES = {
  pending: 'accent',
  accepted: 'success',
  declined: 'danger',
  withdrawn: 'muted',
  expired: 'muted',
} as const;

export function InvitationBadge({ status }: Pick<Invitation, 'status'>) {
  const { t } = useText();
  return <Badge label={t(`social.invitations.status.${status}`)} tone={TONES[status]} />;
}
