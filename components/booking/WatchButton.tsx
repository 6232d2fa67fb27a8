import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/lib/hooks/useOnline';
import { useWatch } from '@/lib/hooks/useWatches';
import { useText } from '@/lib/i18n';
import type { CourtTime } from '@/types/bookings';

export function WatchButton({ time }: { time: CourtTime }) {
  const { t } = useText();
  const online = useOnline();
  const { isWatched, isBusy, toggle } = useWatch(time);
  return (
    <Column gap="sm">
      {isWatched && (
        <Text variant="small" tone="success" center accessibilityLiveRegion="polite">
          {t('booking.watch.hint')}
        </Text>
      )}
      <Button
        variant="outline"
        icon={isWatched ? 'notifications-off-outline' : 'notifications-outline'}
        label={t(isWatched ? 'booking.watch.stop' : 'booking.watch.start')}
        loading={isBusy}
        disabled={!online}
        onPress={() => quickAction(toggle())}
      />
    </Column>
  );
}
