import { useState } from 'react';

import { useText } from '@/lib/i18n';
import { usePushStatus } from '@/store/usePushStatus';

import { OfferCard } from './OfferCard';
import { PushBanner } from './PushBanner';
import { TurnOnAlerts, useCanTurnOnAlerts } from './TurnOnAlerts';

/** Offers a browser's alerts just after something that makes their use plain. */
export function AlertsOffer({ after }: { after: 'booking' | 'invitation' }) {
  const { t } = useText();
  const canTurnOn = useCanTurnOnAlerts();
  const [wasOffered] = useState(canTurnOn);
  const isDeclined = usePushStatus(({ declinedOffers }) => declinedOffers.includes('moment'));
  if (isDeclined) return null;
  if (!canTurnOn) return wasOffered && <PushBanner />;
  return (
    <OfferCard offer="moment" reason={t(`notifications.offer.${after}`)}>
      <TurnOnAlerts />
    </OfferCard>
  );
}
