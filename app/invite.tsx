import { useLocalSearchParams } from 'expo-router';

import { InviteForm } from '@/components/invitations/InviteForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBookingsToInviteTo } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import { instantInput } from '@/types/fields';
import { matchFormatSchema } from '@/types/matches';

export default function InviteScreen() {
  const { t } = useText();
  const { kind, userId, bookingId, proposedAt, format } = useLocalSearchParams<{
    kind?: string;
    userId?: string;
    bookingId?: string;
    proposedAt?: string;
    format?: string;
  }>();
  const bookings = useBookingsToInviteTo(bookingId);

  return bookings.data ? (
    <InviteForm
      kind={kind === 'session' ? 'session' : 'match'}
      userIds={userId ? userId.split(',') : []}
      bookingId={bookingId}
      proposedAt={instantInput.safeParse(proposedAt).data}
      format={matchFormatSchema.safeParse(format).data}
      bookings={bookings.data}
    />
  ) : (
    <Screen title={t('social.invite.title')}>
      <QueryView query={bookings}>{() => null}</QueryView>
    </Screen>
  );
}
