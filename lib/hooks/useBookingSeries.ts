import type { Move } from '@/types/bookings';
import type { InputOf } from '@/types/endpoint';
import { seriesEndpoints } from '@/types/endpoints/bookingSeries';

import { useRead, useReadAhead, useWrite } from './useEndpoint';

export const useSeries = (bookingId: string) => useRead(seriesEndpoints.get, { bookingId });

export const useSeriesAhead = (bookingId: string) => useReadAhead(seriesEndpoints.get, { bookingId });

export const useSeriesPreview = (dates: InputOf<typeof seriesEndpoints.preview>) =>
  useRead(seriesEndpoints.preview, dates, { enabled: dates.weeklyUntil !== undefined, keepPrevious: true });

export const useMovePreview = (move: Move, enabled: boolean) =>
  useRead(seriesEndpoints.previewMove, move, { enabled });

export const useStopBeingRegular = () => useWrite(seriesEndpoints.stopBeingRegular);
