import { Notice } from '@/components/ui/Notice';
import { openSettings } from '@/lib/device/openSettings';
import { pushService } from '@/lib/device/pushService';
import { useText } from '@/lib/i18n';
import { usePushStatus } from '@/store/usePushStatus';

/** Says that the member refused alerts. A page cannot open the browser's settings, so there it can be put away. */
export function PushBanner({ onDismiss }: { onDismiss?: () => void }) {
  const { t } = useText();
  const isDenied = usePushStatus(({ permission }) => permission === 'denied');
  if (!isDenied) return null;
  const words = pushService.isBrowser
    ? {
        message: t('notifications.offer.blocked'),
        action: onDismiss && { label: t('notifications.offer.notNow'), onPress: onDismiss },
      }
    : {
        message: t('device.push.denied'),
        action: { label: t('device.openSettings'), onPress: () => void openSettings() },
      };
  return <Notice tone="muted" icon="notifications-off-outline" {...words} />;
}
