import { PAGE_MAX } from '@/types/constants';
import type { InputOf } from '@/types/endpoint';
import { eventEndpoints } from '@/types/endpoints/events';
import type { RegistrationStatus } from '@/types/events';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export type EventPeriod = NonNullable<InputOf<typeof eventEndpoints.list>['when']>;

export const useEvents = (when: EventPeriod) =>
  usePagedRead(eventEndpoints.list, { when, nextDateOnly: true });
export const useDatesOfEvent = (seriesId: string) =>
  useRead(eventEndpoints.list, { seriesId, limit: PAGE_MAX });
export const useEventsOn = (date: string, enabled: boolean) =>
  useRead(eventEndpoints.list, { date, limit: PAGE_MAX }, { enabled });
export const useClubEvent = (eventId: string) => useRead(eventEndpoints.get, { eventId });

export const useRegister = (onSuccess?: (entry: { status: RegistrationStatus }) => void) =>
  useWrite(eventEndpoints.register, { onSuccess });
export const useWithdrawRegistration = (onSuccess?: () => void) =>
  useWrite(eventEndpoints.withdraw, { onSuccess });
