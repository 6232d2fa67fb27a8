import { IconButton } from '@/components/ui/IconButton';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useInvitation } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import type { BookingPurpose } from '@/lib/rules/bookingWish';

import { GridBanner } from './GridBanner';

/** Says what the next booking is for, when the member came to the grid from an invitation. */
export function PurposeBanner({ purpose, onDrop }: { purpose: BookingPurpose; onDrop: () => void }) {
  const { t } = useText();
  const time = useClubTime();
  const start = useInvitation(purpose.invitationId).data?.start;
  if (!purpose.invitationId && !purpose.inviteUserId) return null;
  const message = purpose.invitationId
    ? t('grid.forMatch', { when: start ? time.dayTime(start) : '…' })
    : t('grid.forInvite');
  return (
    <GridBanner tone="partner" message={message}>
      <IconButton icon="close" label={t('common.cancel')} onPress={onDrop} />
    </GridBanner>
  );
}
