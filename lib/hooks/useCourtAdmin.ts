import { useState } from 'react';

import { blockEndpoints } from '@/types/blocks';
import type { BookingsHit } from '@/types/bookings';
import { clubSettingsEndpoints, courtEndpoints } from '@/types/courts';
import type { InputOf } from '@/types/endpoint';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useCourtList = () => useRead(courtEndpoints.list, {});
export const useAddCourt = () => useWrite(courtEndpoints.create);

export const useBlockSeries = () => usePagedRead(blockEndpoints.series, {});
export const useBlocksOfSeries = (seriesId: string) => usePagedRead(blockEndpoints.list, { seriesId });
export const useRemoveBlock = () => useWrite(blockEndpoints.remove);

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
function usePreviewedChange<Input>(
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
    if (hit && hit.total > 0) setWaiting({ hit, settle, dismiss });
    else await settle({ cancelBookings: false });
  }

  return { start, waiting };
}

export function useCourtChange(onSaved: () => void) {
  const preview = useWrite(courtEndpoints.previewDeactivation);
  const update = useWrite(courtEndpoints.update);
  return usePreviewedChange<InputOf<typeof courtEndpoints.update>>(
    ({ courtId, active }) => (active === false ? preview.mutateAsync({ courtId }) : null),
    update.mutateAsync,
    onSaved,
  );
}

export function useHoursChange(onSaved: () => void) {
  const preview = useWrite(clubSettingsEndpoints.preview);
  const update = useWrite(clubSettingsEndpoints.update);
  return usePreviewedChange<InputOf<typeof clubSettingsEndpoints.preview>>(
    preview.mutateAsync,
    update.mutateAsync,
    onSaved,
  );
}

export function useNewBlock(onSaved: () => void) {
  const preview = useWrite(blockEndpoints.preview);
  const create = useWrite(blockEndpoints.create);
  return usePreviewedChange<InputOf<typeof blockEndpoints.create>>(
    preview.mutateAsync,
    create.mutateAsync,
    onSaved,
  );
}
