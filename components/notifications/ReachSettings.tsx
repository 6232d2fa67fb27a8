import { ProveAddressButton } from '@/components/alerts/ProveAddressButton';
import { PushBanner } from '@/components/alerts/PushBanner';
import { TurnOnAlerts } from '@/components/alerts/TurnOnAlerts';
import { PreferenceToggle } from '@/components/settings/PreferenceToggle';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { toast, toastProblem } from '@/components/ui/Toast';
import { pushService } from '@/lib/device/pushService';
import { useSendTest } from '@/lib/hooks/useAlertSetup';
import { useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';
import { usePushStatus } from '@/store/usePushStatus';
import type { Reach } from '@/types/devices';

function ThisDevice({ device }: { device?: Reach['devices'][number] }) {
  const { t } = useText();
  const { permission, missedPush } = usePushStatus();
  if (permission === 'denied') return null;
  if (permission === 'unsupported')
    return <FactRow icon="notifications-off-outline" text={t('notifications.reach.unsupported')} />;
  if (permission === 'granted' && device) {
    return device.isFailing || missedPush ? (
      <FactRow icon="alert-circle" tone="danger" text={t('notifications.reach.failing')} />
    ) : (
      <FactRow icon="checkmark-circle" tone="success" text={t('notifications.reach.on')} />
    );
  }
  if (permission === 'granted' && !pushService.isBrowser)
    return <FactRow icon="alarm-outline" text={t('notifications.reach.remindersOnly')} />;
  return (
    <>
      <FactRow icon="notifications-off-outline" text={t('notifications.reach.off')} />
      <TurnOnAlerts />
    </>
  );
}

function ByMail({ mail }: Pick<Reach, 'mail'>) {
  const { t } = useText();
  const { email, notificationPrefs } = useMe().user;
  if (mail === 'unavailable') return <FactRow icon="mail-outline" text={t('notifications.reach.noMail')} />;
  if (mail === 'unproven') {
    return (
      <>
        <FactRow icon="mail-outline" text={t('notifications.reach.unproven')} />
        <ProveAddressButton />
      </>
    );
  }
  return (
    <PreferenceToggle
      label={t('notifications.reach.email')}
      hint={t('notifications.reach.emailHint', { email })}
      saved={notificationPrefs.email}
      change={(value) => ({ notificationPrefs: { email: value } })}
    />
  );
}

function TestButton() {
  const { t } = useText();
  const test = useSendTest();
  const send = () =>
    test.mutate(
      {},
      {
        onSuccess: () => toast(t('notifications.reach.testSent')),
        onError: ({ problem }) => toastProblem(problem),
      },
    );
  return (
    <Button
      variant="outline"
      icon="paper-plane-outline"
      label={t('notifications.reach.test')}
      loading={test.isPending}
      disabled={!useOnline()}
      onPress={send}
    />
  );
}

/** How this member is reached while the app is closed. */
export function ReachSettings({ reach: { devices, mail } }: { reach: Reach }) {
  const { t } = useText();
  const isMember = useCurrentClub(({ club }) => club !== null);
  const alertsItself = usePushStatus(({ permission }) => permission === 'granted' && !pushService.isBrowser);
  const others = devices.filter(({ isThisOne, isFailing }) => !isThisOne && !isFailing).length;
  return (
    <>
      <PushBanner />
      <Card>
        <ThisDevice device={devices.find(({ isThisOne }) => isThisOne)} />
        {others > 0 && (
          <FactRow icon="phone-portrait-outline" text={t('notifications.reach.others', { count: others })} />
        )}
        <ByMail mail={mail} />
      </Card>
      {isMember && (devices.length > 0 || mail === 'on' || alertsItself) && <TestButton />}
    </>
  );
}
