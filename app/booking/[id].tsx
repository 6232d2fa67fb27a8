import { router, useLocalSearchParams } from 'expo-router';

import { BookingOverview } from '@/components/booking/BookingOverview';
import { BookingStepButton } from '@/components/booking/BookingStepButton';
import { useLinkedClub } from '@/components/clubs/useLinkedClub';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactRow } from '@/components/ui/FactRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBooking } from '@/lib/hooks/useBookings';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { bookingStep } from '@/lib/rules/bookingSteps';

export default function BookingScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isOutsider } = useLinkedClub();
  const query = useBooking(id);
  const userId = useMe().user.id;
  const now = useNow();
  const booking = query.data;
  const step = booking && bookingStep(booking, userId, now);
  const hasFooter = booking && step && step !== 'cancel' && step !== 'record';
  const footer =
    hasFooter &&
    (step === 'join' && !booking.mayJoin ? (
      <FactRow icon="lock-closed-outline" text={t('booking.session.byInvitation')} />
    ) : (
      <BookingStepButton booking={booking} step={step} />
    ));
  return (
    <Screen
      title={t(booking?.isOpenSession ? 'booking.book.openSession' : 'booking.detail.title')}
      backTo="/courts"
      onRefresh={query.refetch}
      footer={footer}
    >
      {isOutsider && !booking ? (
        <EmptyState
          icon="shield-outline"
          title={t('booking.detail.otherClub')}
          message={t('booking.detail.otherClubMessage')}
          action={{ label: t('booking.detail.findClub'), onPress: () => router.push('/clubs') }}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton count={2} />}>
          {(detail) => <BookingOverview booking={detail} />}
        </QueryView>
      )}
    </Screen>
  );
}
