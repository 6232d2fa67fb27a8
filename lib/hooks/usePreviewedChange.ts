import { useState } from 'react';

import type { BookingsHit } from '@/types/bookings';

export interface BookingsChoice {
  cancelBookings: boolean;
  reason?: string;
}

/** A change that waits for the admin to decide about the bookings in its way. */
export interface WaitingChange {
  hit: BookingsHit;
  settle: (choice: BookingsChoice) => Promise<void>;
  dismiss: () => void;
}

/** `start` saves at once when no booking is in the way, and otherwise leaves the change `waiting`. */
export function usePreviewedChange<Input>(
  preview: (input: Input) => Promise<BookingsHit> | null,
  save: (input: Input & BookingsChoice) => Promise<unknown>,
  onSaved: () => void,
) {
  const [waiting, setWaiting] = useState<WaitingChange | null>(null);
  const dismiss = () => setWaiting(null);

  async function start(input: Input) {
    async function settle(choice: BookingsChoice) {
      await save({ ...input, ...choice });
      dismiss();
      onSaved();
    }
    const hit = await preview(input);
    if (!hit?.total) return settle({ cancelBookings: false });
    setWaiting({ hit, settle, dismiss });
    return 'waiting';
  }

  return { start, waiting };
}
