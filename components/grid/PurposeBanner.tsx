import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTinted } from '@/components/ui/useTinted';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useInvitation } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import type { BookingPurpose } from '@/lib/rules/bookingWish';
import { radius, space } from '@/lib/theme';

/** Says what the next booking is for, when the member came to the grid from an invitation. */
export function PurposeBanner({ purpose, onDrop }: { purpose: BookingPurpose; onDrop: () => void }) {
  const { t } = useText();
  const time = useClubTime();
  const tinted = useTinted('partner');
  const start = useInvitation(purpose.invitationId).data?.start;
  if (!purpose.invitationId && !purpose.inviteUserId) return null;
  return (
    <Row style={[styles.banner, tinted]}>
      <Fill>
        <Text variant="small">
          {purpose.invitationId
            ? t('booking.grid.forMatch', { when: start ? time.dayTime(start) : '…' })
            : t('booking.grid.forInvite')}
        </Text>
      </Fill>
      <IconButton icon="close" label={t('common.cancel')} onPress={onDrop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.md,
    marginTop: space.xs,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
