import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useMatchList } from '@/lib/hooks/useMatches';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';

/** For a finished booking in a list. It goes once the booking has a result. */
export function RecordResultButton({ bookingId }: { bookingId: string }) {
  const { t } = useText();
  const online = useOnline();
  const results = useMatchList({ bookingId, limit: 5 }).data;
  if (!results || results.some(({ status }) => status !== 'void')) return null;
  return (
    <Button
      variant="outline"
      compact
      icon="create-outline"
      label={t('booking.detail.recordResult')}
      disabled={!online}
      onPress={() => router.push({ pathname: '/match/new', params: { bookingId } })}
    />
  );
}
