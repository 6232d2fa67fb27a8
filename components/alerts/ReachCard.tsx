import { pushService } from '@/lib/device/pushService';
import { useReach } from '@/lib/hooks/useAlertSetup';
import { useText } from '@/lib/i18n';
import { declineOffer, usePushStatus } from '@/store/usePushStatus';

import { OfferCard } from './OfferCard';
import { ProveAddressButton } from './ProveAddressButton';
import { PushBanner } from './PushBanner';
import { TurnOnAlerts, useCanTurnOnAlerts } from './TurnOnAlerts';

/** Home's one quiet word about alerts: that they were refused, or that nothing reaches this member. */
export function ReachCard() {
  const { t } = useText();
  const { permission, declinedOffers } = usePushStatus();
  const canTurnOn = useCanTurnOnAlerts();
  const isDeclined = declinedOffers.includes('home');
  const reach = useReach(!isDeclined).data;

  if (permission === 'denied' && !pushService.isBrowser) return <PushBanner />;
  if (isDeclined || !reach) return null;
  const canProve = reach.mail === 'unproven';
  if (permission === 'denied') {
    return <PushBanner onDismiss={() => declineOffer('home')} />;
  }
  const isReached =
    reach.devices.some(({ isFailing }) => !isFailing) || reach.mail === 'on' || reach.mail === 'off';
  if (isReached || !(canTurnOn || canProve)) return null;
  return (
    <OfferCard offer="home" reason={t('notifications.offer.unreached')}>
      {canTurnOn ? <TurnOnAlerts /> : <ProveAddressButton />}
    </OfferCard>
  );
}
