import type { CourtTime } from '@/types/bookings';
import { watchEndpoints } from '@/types/endpoints/bookings';

import { useRead, useWrite } from './useEndpoint';

/** Whether the member waits for a taken time to free up, and the way to change that. */
export function useWatch({ courtId, start, end }: CourtTime) {
  const { data, isFetching } = useRead(watchEndpoints.list, {});
  const add = useWrite(watchEndpoints.add);
  const remove = useWrite(watchEndpoints.remove);
  const isWatched = data?.items.some((watch) => watch.courtId === courtId && watch.start === start) ?? false;
  return {
    isWatched,
    isBusy: isFetching || add.isPending || remove.isPending,
    toggle: (): Promise<unknown> =>
      isWatched ? remove.mutateAsync({ courtId, start }) : add.mutateAsync({ courtId, start, end }),
  };
}
