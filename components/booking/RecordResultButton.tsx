import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';

export function RecordResultButton({ bookingId, compact }: { bookingId: string; compact?: boolean }) {
  const { t } = useText();
  const online = useOnline();
  return (
    <Button
      variant={compact ? 'outline' : 'accent'}
      compact={compact}
      icon="create-outline"
      label={t('booking.detail.recordResult')}
      disabled={!online}
      onPress={() => router.push({ pathname: '/match/new', params: { bookingId } })}
    />
  );
}
