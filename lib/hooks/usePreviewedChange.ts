import { useState } from 'react';

import { problemOf } from '@/lib/client/ApiError';
import type { BlockHit, CancelChoice } from '@/types/blocks';
import { type BookingsHit, bookingsHitSchema } from '@/types/bookings';

type Hit = BookingsHit & Partial<BlockHit>;

interface BookingsChoice {
  cancelBookings: CancelChoice;
  reason?: string;
}

/** A change that waits for the admin to decide about the bookings in its way. */
export interface WaitingChange {
  hit: Hit;
  /** More was booked while the admin was reading, so they are asked again. */
  hasGrown: boolean;
  settle: (answer: { cancel: boolean; reason?: string }) => Promise<unknown>;
  dismiss: () => void;
}

/** A list too long for one request is agreed to by its digest. */
const agreedTo = ({ total, bookings, digest }: Hit) =>
  digest && total > bookings.length ? digest : bookings.map(({ id }) => id);

/**
 * `start` saves at once when no booking is in the way, and otherwise leaves the change `waiting`.
 * The server's refusal brings the list. A `preview` is for a change that has more to show than bookings.
 */
export function usePreviewedChange<Input, Reply>(
  save: (input: Input & BookingsChoice) => Promise<Reply>,
  onSaved: (reply: Reply) => void,
  preview?: (input: NoInfer<Input>) => Promise<BlockHit>,
) {
  const [waiting, setWaiting] = useState<WaitingChange | null>(null);
  const dismiss = () => setWaiting(null);

  function ask(input: Input, hit: Hit, hasGrown: boolean) {
    const settle: WaitingChange['settle'] = ({ cancel, reason }) =>
      attempt(input, { cancelBookings: cancel && agreedTo(hit), ...(reason && { reason }) }, hit);
    setWaiting({ hit, hasGrown, settle, dismiss });
    return 'waiting';
  }

  async function attempt(input: Input, choice: BookingsChoice, shown?: Hit): Promise<unknown> {
    try {
      const reply = await save({ ...input, ...choice });
      dismiss();
      return onSaved(reply);
    } catch (error) {
      const listed = bookingsHitSchema.safeParse(problemOf(error).params).data;
      if (!listed) throw error;
      return ask(input, { ...shown, ...listed }, shown !== undefined);
    }
  }

  async function start(input: Input) {
    const hit = await preview?.(input);
    return hit && hit.total + hit.events.length > 0
      ? ask(input, hit, false)
      : attempt(input, { cancelBookings: [] });
  }

  return { start, waiting };
}
