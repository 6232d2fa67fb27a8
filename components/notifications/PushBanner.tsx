import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/device/openSettings';
import { useText } from '@/lib/i18n';
import { usePushStatus } from '@/store/usePushStatus';

export function PushBanner() {
  const { t } = useText();
  const isDenied = usePushStatus(({ permission }) => permission === 'denied');
  if (!isDenied) return null;
  return (
    <Notice
      tone="muted"
      icon="notifications-off-outline"
      message={t('device.push.denied')}
      action={{ label: t('device.openSettings'), onPress: () => void openSettings() }}
    />
  );
}
