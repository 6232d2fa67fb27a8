import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { AlertPermission } from '@/lib/device/pushTypes';

import { onSignOut, personalStorage } from './personal';

/** The places where the app offers to turn alerts on. */
export type Offer = 'home' | 'moment';

interface Saved {
  /** The server's pushes reach this device, so it need not alert by itself. */
  isPushed: boolean;
  /** The last notice that was heard live came with no push, whatever the server believes. */
  missedPush: boolean;
  declinedOffers: Offer[];
}

interface PushStatus extends Saved {
  permission: AlertPermission | 'unknown';
}

const initial: PushStatus = { permission: 'unknown', isPushed: false, missedPush: false, declinedOffers: [] };

export const usePushStatus = create<PushStatus>()(
  persist(() => initial, {
    ...personalStorage<Saved>('alerts'),
    partialize: ({ isPushed, missedPush, declinedOffers }) => ({ isPushed, missedPush, declinedOffers }),
  }),
);

export const declineOffer = (offer: Offer) =>
  usePushStatus.setState(({ declinedOffers }) => ({ declinedOffers: [...declinedOffers, offer] }));

onSignOut(() => usePushStatus.setState(initial));
