import { useLocalSearchParams } from 'expo-router';

import { InviteForm } from '@/components/invitations/InviteForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAgreedMatch } from '@/lib/hooks/useAgreedMatches';
import { useBookingsToInviteTo } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import { matchFormatSchema } from '@/types/matches';

export default function InviteScreen() {
  const { t } = useText();
  const { kind, userId, bookingId, agreedMatchId, format } = useLocalSearchParams<{
    kind?: string;
    userId?: string;
    bookingId?: string;
    agreedMatchId?: string;
    format?: string;
  }>();
  const bookings = useBookingsToInviteTo(bookingId);
  const match = useAgreedMatch(agreedMatchId);
  const awaited = agreedMatchId && !match.data ? match : bookings;

  return bookings.data && awaited.data ? (
    <InviteForm
      kind={kind === 'session' ? 'session' : 'match'}
      userIds={userId ? userId.split(',') : []}
      bookingId={bookingId}
      match={match.data}
      format={matchFormatSchema.safeParse(format).data}
      bookings={bookings.data}
    />
  ) : (
    <Screen title={t('social.invite.title')}>
      <QueryView query={{ ...awaited, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
